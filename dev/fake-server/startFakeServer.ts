import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {ErrorBody} from '@/shared/api/types';

type Responder = (response: ServerResponse) => void;

function createErrorResponder(
  status: number,
  code: ErrorBody['code'],
): Responder {
  const body: ErrorBody = {
    code,
    message: `Fake failure: ${code}.`,
    fieldErrors: {},
  };
  return response =>
    response
      .writeHead(status, {'Content-Type': 'application/json'})
      .end(JSON.stringify(body));
}

/** Answers as a proxy or a captive portal does, without the API's JSON. */
function createHtmlResponder(status: number): Responder {
  return response =>
    response
      .writeHead(status, {'Content-Type': 'text/html'})
      .end(`<h1>${status}</h1>`);
}

const RESPONDERS = new Map<string, Responder>([
  ['401', createErrorResponder(401, 'unauthorized')],
  ['403', createHtmlResponder(403)],
  ['banned', createErrorResponder(403, 'authorBanned')],
  ['404', createErrorResponder(404, 'notFound')],
  ['409', createErrorResponder(409, 'tooManyLayouts')],
  ['413', createErrorResponder(413, 'payloadTooLarge')],
  ['422', createErrorResponder(422, 'validationFailed')],
  ['429', createErrorResponder(429, 'rateLimited')],
  ['500', createErrorResponder(500, 'internalError')],
  ['502', createHtmlResponder(502)],
  ['503', createErrorResponder(503, 'serviceUnavailable')],
  ['code-incorrect', createErrorResponder(400, 'codeIncorrect')],
  ['code-expired', createErrorResponder(400, 'codeExpired')],
  ['too-many-attempts', createErrorResponder(429, 'tooManyAttempts')],
  ['too-many-codes', createErrorResponder(429, 'tooManyCodes')],
  ['sign-in-locked', createErrorResponder(429, 'signInLocked')],
  ['captive-portal', createHtmlResponder(200)],
  ['dropped', response => response.destroy()],
  ['timeout', () => {}],
]);

export const FAILURE_NAMES = [...RESPONDERS.keys()];

export interface FakeServer {
  url: string;
  /** Returns false, and changes nothing, when `name` is not in `FAILURE_NAMES`. */
  setFailure(name: string): boolean;
  close(): void;
}

/** Fails every request in one way, which a request to `/fail/<name>` selects. */
export async function startFakeServer(port: number = 0): Promise<FakeServer> {
  let respond = createErrorResponder(500, 'internalError');

  function setFailure(name: string): boolean {
    respond = RESPONDERS.get(name) ?? respond;
    return RESPONDERS.has(name);
  }

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', '*, Authorization');
    const selectedName = request.url?.match(/^\/fail\/(.*)/)?.[1];
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (selectedName === undefined) {
      respond(response);
    } else if (setFailure(selectedName)) {
      response.end(`Failing with ${selectedName}.\n`);
    } else {
      response
        .writeHead(404)
        .end(`Choose one of: ${FAILURE_NAMES.join(', ')}.\n`);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setFailure,
    close: () => server.close().closeAllConnections(),
  };
}

import axios, {AxiosError, CanceledError} from 'axios';

import {createPageFetcher} from './createPageFetcher';

const PAGE_URL = 'https://recipes.example/soup';
const MAX_PAGE_BYTES = 8 * 1024 * 1024;

/** Fetches through `adapter`, which replaces the network. */
function fetchPage(adapter, url = PAGE_URL) {
  jest.replaceProperty(axios.defaults, 'adapter', [adapter]);
  return createPageFetcher().fetchPage(url);
}

function createResponse(data = '<html>', responseURL = PAGE_URL) {
  return {status: 200, data, request: {responseURL}};
}

function waitForAbort({signal}) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new CanceledError()));
  });
}

it.each(['<html>', '{"isJson": true}'])('returns %s as text', async html => {
  const result = await fetchPage(async () => createResponse(html));

  expect(result).toEqual({status: 'fetched', html});
});

it('sends neither cookies nor an Authorization header', async () => {
  const adapter = jest.fn().mockResolvedValue(createResponse());

  await fetchPage(adapter);

  const [{withCredentials, headers}] = adapter.mock.lastCall;
  expect(withCredentials).toBe(false);
  expect(Object.keys(headers.toJSON())).toEqual(['Accept']);
});

it.each(['http://recipes.example/soup', 'file:///soup.html', '/soup'])(
  'refuses %s without a request',
  async url => {
    const adapter = jest.fn();

    expect(await fetchPage(adapter, url)).toEqual({status: 'insecure'});
    expect(adapter).not.toHaveBeenCalled();
  },
);

it('refuses a page that redirected to HTTP', async () => {
  const result = await fetchPage(async () =>
    createResponse('<html>', 'http://recipes.example/soup'),
  );

  expect(result).toEqual({status: 'insecure'});
});

it.each([
  [{loaded: MAX_PAGE_BYTES}, 'fetched'],
  [{loaded: MAX_PAGE_BYTES + 1}, 'tooLarge'],
  [{loaded: 1, total: MAX_PAGE_BYTES + 1}, 'tooLarge'],
])('maps the progress %j to %s', async (progress, status) => {
  const result = await fetchPage(async config => {
    config.onDownloadProgress(progress);
    return createResponse();
  });

  expect(result.status).toBe(status);
});

it('aborts the request after 10 seconds', async () => {
  jest.useFakeTimers();

  const pendingResult = fetchPage(waitForAbort);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await pendingResult).toEqual({status: 'timeout'});
});

it.each([
  [{status: 404}, 'httpError'],
  [undefined, 'unreachable'],
])('maps an error with the response %j to %s', async (response, status) => {
  const error = new AxiosError('Failed', undefined, undefined, {}, response);

  expect(await fetchPage(() => Promise.reject(error))).toEqual({status});
});

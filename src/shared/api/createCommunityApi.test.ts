import {startFakeServer} from '@dev/fake-server/startFakeServer';

import {getErrorMessage} from './ApiError';
import {createCommunityApi} from './createCommunityApi';

const RETRY_MESSAGE = 'Something went wrong. Please try again.';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

afterEach(() => server.close());

function getPublishFailureMessage(failureName) {
  server.setFailure(failureName);
  return createCommunityApi(server.url, () => {})
    .publishLayout('token', {storeName: 'Corner Fresh'}, 'key')
    .catch(getErrorMessage);
}

it.each([
  ['dropped', "You're offline — try again when connected"],
  ['401', 'Sign in to your cloud account to publish'],
  ['403', 'Sign in to your cloud account to publish'],
  ['500', RETRY_MESSAGE],
  ['502', RETRY_MESSAGE],
  ['503', RETRY_MESSAGE],
  ['captive-portal', RETRY_MESSAGE],
  ['banned', 'broke the community guidelines'],
  ['404', 'no longer on the community map'],
  ['409', 'limit of 100 published layouts'],
  ['413', 'over the 2 MB limit'],
  ['422', "wasn't accepted"],
  ['429', 'too often'],
  ['code-incorrect', "That code isn't right"],
  ['code-expired', 'That code has expired'],
  ['too-many-attempts', 'Ask for a new code'],
  ['too-many-codes', 'Try again in an hour'],
  ['sign-in-locked', 'Try again tomorrow'],
])('explains the server failure "%s"', async (failureName, expected) => {
  expect(await getPublishFailureMessage(failureName)).toContain(expected);
});

it('limits a request to 10 seconds', async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');

  await getPublishFailureMessage('500');

  expect(timeoutSpy).toHaveBeenCalledWith(10_000);
});

it('asks for a retry after a timeout, instead of reporting offline', async () => {
  const shortSignal = AbortSignal.timeout(50);
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(shortSignal);

  expect(await getPublishFailureMessage('timeout')).toBe(RETRY_MESSAGE);
});

it('hides the text of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(RETRY_MESSAGE);
});

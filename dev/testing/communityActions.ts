import {SAMPLE_CODES} from '../fakes/createFakeCommunityApi';
import {SAMPLE_SESSION} from '../scenarios/sampleLayouts';
import {advanceTimers, fillField, pressButton} from './renderApp';

export const OFFLINE_MESSAGE = "You're offline — try again when connected";
export const SIGN_IN_MESSAGE = 'Sign in to your cloud account to publish';
export const RETRY_MESSAGE = 'Something went wrong. Please try again.';

/** Runs the timers through which request state reaches the screen. */
export async function flushRequests() {
  await advanceTimers(10);
  await advanceTimers(10);
}

export async function pressAndFlush(name: string | RegExp) {
  await pressButton(name);
  await flushRequests();
}

export async function requestCode(email = SAMPLE_SESSION.email) {
  await fillField('Email', email);
  await pressAndFlush('Send code');
}

export async function enterCode(code = SAMPLE_CODES.valid) {
  await fillField('Sign-in code', code);
  await flushRequests();
}

const RETRY_MESSAGE = 'Something went wrong. Please try again.';

export const API_ERROR_MESSAGES = {
  offline: "You're offline — try again when connected",
  unauthorized: 'Sign in to your cloud account to publish',
  timeout: RETRY_MESSAGE,
  server: RETRY_MESSAGE,
  notFound: 'This layout is no longer on the community map.',
  payloadTooLarge: 'That photo is over the 2 MB limit. Choose a smaller one.',
  validationFailed: "Some of this wasn't accepted. Check it and try again.",
  rateLimited: "You're doing that too often. Wait a while, then try again.",
  authorBanned:
    "This account can't publish or report because it broke the community guidelines.",
  tooManyLayouts:
    "You've reached the limit of 100 published layouts. Unpublish one in Account first.",
  codeIncorrect: "That code isn't right. Check the email and try again.",
  codeExpired: 'That code has expired. Ask for a new one.',
  tooManyAttempts: 'Too many wrong tries. Ask for a new code.',
  tooManyCodes: "You've asked for too many codes. Try again in an hour.",
  signInLocked: 'Too many wrong tries for this email. Try again tomorrow.',
};

export type ApiErrorKind = keyof typeof API_ERROR_MESSAGES;

export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind) {
    super(`Community request failed with kind "${kind}".`);
    this.kind = kind;
  }
}

export function getErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'server';
}

/** Returns what to tell the user. It never includes text from `error`. */
export function getErrorMessage(error: unknown): string {
  return API_ERROR_MESSAGES[getErrorKind(error)];
}

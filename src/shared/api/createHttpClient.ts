import axios, {AxiosError, type AxiosInstance} from 'axios';

import {ApiError, type ApiErrorKind} from './ApiError';
import type {ErrorBody} from './types';

const REQUEST_TIMEOUT_MS = 10_000;

/** The server's error codes that say more than their HTTP status. */
const SPECIFIC_CODES: (ErrorBody['code'] & ApiErrorKind)[] = [
  'authorBanned',
  'tooManyLayouts',
  'codeIncorrect',
  'codeExpired',
  'tooManyAttempts',
  'tooManyCodes',
  'signInLocked',
];

const KINDS_BY_STATUS: Record<number, ApiErrorKind | undefined> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'notFound',
  413: 'payloadTooLarge',
  422: 'validationFailed',
  429: 'rateLimited',
};

function classifyFailure({
  code,
  response,
}: AxiosError<ErrorBody | null>): ApiErrorKind {
  if (!response) {
    return code === AxiosError.ERR_CANCELED ? 'timeout' : 'offline';
  }
  return (
    SPECIFIC_CODES.find(specificCode => specificCode === response.data?.code) ??
    KINDS_BY_STATUS[response.status] ??
    'server'
  );
}

/** Returns an axios instance that rejects only with an `ApiError`. */
export function createHttpClient(baseURL: string): AxiosInstance {
  const client = axios.create({baseURL});
  // Android reports the expiry of axios's own `timeout` as a network error,
  // which would be shown as offline.
  client.interceptors.request.use(config => ({
    ...config,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }));
  client.interceptors.response.use(
    response => {
      // A captive portal or a proxy can answer 200 with an HTML page.
      if (response.status !== 204 && typeof response.data !== 'object') {
        throw new ApiError('server');
      }
      return response;
    },
    error => Promise.reject(new ApiError(classifyFailure(error))),
  );
  return client;
}

export function createAuthorizedConfig(
  token: string,
  headers: Record<string, string> = {},
): {headers: Record<string, string>} {
  return {headers: {Authorization: `Bearer ${token}`, ...headers}};
}

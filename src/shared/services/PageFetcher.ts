export const MAX_PAGE_MEGABYTES = 8;
export const PAGE_TIMEOUT_SECONDS = 10;

export type PageFailure =
  'insecure' | 'unreachable' | 'timeout' | 'tooLarge' | 'httpError';

export type PageResult =
  {status: 'fetched'; html: string} | {status: PageFailure};

export interface PageFetcher {
  /** Downloads a public page over HTTPS, without cookies or credentials. */
  fetchPage(url: string): Promise<PageResult>;
}

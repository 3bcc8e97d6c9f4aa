import axios, {isAxiosError} from 'axios';

import {
  MAX_PAGE_MEGABYTES,
  PAGE_TIMEOUT_SECONDS,
  type PageFailure,
  type PageFetcher,
} from '@/shared/services/PageFetcher';

const MAX_PAGE_BYTES = MAX_PAGE_MEGABYTES * 1024 * 1024;
const HTTPS_URL = /^https:\/\//i;

function getRequestFailure(error: unknown): PageFailure {
  return isAxiosError(error) && error.response ? 'httpError' : 'unreachable';
}

export function createPageFetcher(): PageFetcher {
  // Separate from the community client, whose requests carry the user's token.
  const client = axios.create({
    headers: {Accept: 'text/html,application/xhtml+xml'},
    responseType: 'text',
    // React Native sends and stores cookies unless this is false.
    withCredentials: false,
  });

  return {
    async fetchPage(url) {
      if (!HTTPS_URL.test(url)) {
        return {status: 'insecure'};
      }
      const controller = new AbortController();
      let abortReason: PageFailure | undefined;

      function abortRequest(reason: PageFailure): void {
        abortReason = reason;
        controller.abort();
      }

      // On iOS the `timeout` option limits idle time, not the whole download.
      const timer = setTimeout(
        () => abortRequest('timeout'),
        PAGE_TIMEOUT_SECONDS * 1000,
      );
      try {
        const {data: html, request} = await client.get<string>(url, {
          signal: controller.signal,
          // The XMLHttpRequest adapter ignores `maxContentLength`.
          onDownloadProgress({loaded, total = 0}) {
            if (Math.max(loaded, total) > MAX_PAGE_BYTES) {
              abortRequest('tooLarge');
            }
          },
        });
        // `responseURL` is the address after redirects.
        return HTTPS_URL.test(request.responseURL ?? url)
          ? {status: 'fetched', html}
          : {status: 'insecure'};
      } catch (error) {
        return {status: abortReason ?? getRequestFailure(error)};
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

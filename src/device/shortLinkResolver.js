import { fetch } from 'expo/fetch';

const TIMEOUT_MS = 10_000;

export const shortLinkResolver = {
  /** Follows redirects and returns the final URL, whatever its status. */
  async resolveUrl(url) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      // Amazon's short links are reported to refuse HEAD.
      const response = await fetch(url, {
        method: 'GET',
        credentials: 'omit',
        signal: controller.signal,
      });
      return response.url;
    } finally {
      clearTimeout(timeoutId);
      // Stops the download of the page, whose body is not needed.
      controller.abort();
    }
  },
};

/** Resolves the URLs in `redirects` (short URL to final URL) and fails for any other. */
export function createFakeShortLinkResolver(redirects = {}) {
  const finalUrls = new Map(Object.entries(redirects));
  const requestedUrls = [];
  return {
    async resolveUrl(url) {
      requestedUrls.push(url);
      if (!finalUrls.has(url)) {
        throw new Error(`network request for url "${url}" failed`);
      }
      return finalUrls.get(url);
    },
    requestedUrls,
    setRedirect(shortUrl, finalUrl) {
      finalUrls.set(shortUrl, finalUrl);
    },
  };
}

/** `openUrl` stays pending until the test calls `returnToApp`. */
export function createFakeBrowser() {
  const openedUrls = [];
  let resolveVisit = null;
  return {
    openUrl(url) {
      openedUrls.push(url);
      return new Promise((resolve) => {
        resolveVisit = resolve;
      });
    },
    openedUrls,
    async returnToApp() {
      if (!resolveVisit) {
        throw new Error('returnToApp was called while no URL is open');
      }
      resolveVisit();
      resolveVisit = null;
    },
  };
}

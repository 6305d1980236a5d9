export function createFakeSystem() {
  const linkListeners = new Set();
  const system = {
    openSettingsCount: 0,
    openedMailAddresses: [],
    isSplashScreenVisible: true,
    wakeLockCount: 0,

    async openSettings() {
      system.openSettingsCount += 1;
    },
    async openMail(address) {
      system.openedMailAddresses.push(address);
    },
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      return () => {
        linkListeners.delete(listener);
      };
    },
    async receiveLink(url) {
      linkListeners.forEach((listener) => listener(url));
    },
    async hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    keepScreenAwake() {
      system.wakeLockCount += 1;
      return () => {
        system.wakeLockCount -= 1;
      };
    },
  };
  return system;
}

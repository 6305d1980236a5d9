export function createFakeSystem() {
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

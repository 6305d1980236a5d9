import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),

  /** Rejects when no mail app is installed. */
  openMail: (address) => Linking.openURL(`mailto:${address}`),

  hideSplashScreen: () => hideAsync(),

  /** Returns a function that releases this lock. The screen sleeps once every lock is released. */
  keepScreenAwake() {
    const tag = randomUUID();
    // Android rejects both calls while the app has no activity, when there is no screen to hold.
    const ignoreError = () => {};
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },
};

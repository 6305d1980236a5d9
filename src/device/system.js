import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';

// The system keeps reporting the link that launched the app.
let hasReadLaunchLink = false;

export const system = {
  openSettings: () => Linking.openSettings(),

  /** Rejects when no mail app is installed. */
  openMail: (address) => Linking.openURL(`mailto:${address}`),

  /** Calls `listener(url)` for each link that opens the app. Returns a function that unsubscribes. */
  subscribeToLinks(listener) {
    if (!hasReadLaunchLink) {
      hasReadLaunchLink = true;
      Linking.getInitialURL().then((url) => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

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

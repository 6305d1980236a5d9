import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { AppState } from 'react-native';

// Both platforms compare the scheme case-sensitively, and keyboards capitalize a first letter.
function lowerCaseScheme(url) {
  return url.replace(/^https?:/i, (scheme) => scheme.toLowerCase());
}

export const browser = {
  /** Resolves when the user is back in the app. */
  async openUrl(url) {
    let subscription;
    const appBecameActive = new Promise((resolve) => {
      subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          resolve();
        }
      });
    });

    try {
      // iOS resolves on dismissal. Android resolves at once with OPENED, and leaves the app.
      const { type } = await openBrowserAsync(lowerCaseScheme(url));
      if (type === WebBrowserResultType.OPENED) {
        await appBecameActive;
      }
    } finally {
      subscription.remove();
    }
  },
};

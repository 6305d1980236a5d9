import NetInfo from '@react-native-community/netinfo';

export function createNetworkStatus() {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;

  return {
    subscribe(listener) {
      // NetInfo's first report is asynchronous.
      listener(isOnline);
      return NetInfo.addEventListener(({ isConnected }) => {
        // null means unknown, which must not disable sharing.
        isOnline = isConnected !== false;
        listener(isOnline);
      });
    },
  };
}

import NetInfo from '@react-native-community/netinfo';

/** Reports connectivity changes. Create it once: `NetInfo.configure` discards existing listeners. */
export function createNetworkMonitor({ apiBaseUrl }) {
  // By default the iOS reachability check contacts Google.
  NetInfo.configure({ reachabilityUrl: `${apiBaseUrl}/health/reachability` });

  return {
    subscribe(listener) {
      let previousIsOnline;
      return NetInfo.addEventListener(state => {
        // Both fields are null until the first check ends; that counts as online.
        const isOnline =
          state.isConnected !== false && state.isInternetReachable !== false;
        if (isOnline !== previousIsOnline) {
          previousIsOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}

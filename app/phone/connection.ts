import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchConnection(
  healthUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  // The default probe goes to a third party. Any response from the API proves a connection.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityTest: () => Promise.resolve(true) });
  const stopWatchingNetwork = NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false && state.isInternetReachable !== false),
  );
  // iOS delivers no network events to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default the library requests a Google URL every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // An unknown state counts as online, so that a request is at least tried.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // iOS reports no change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

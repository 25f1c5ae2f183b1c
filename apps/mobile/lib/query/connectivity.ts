import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Connects React Query's online and focus state to the device's. */
export function observeConnectivity(apiUrl: string): void {
  // Without this, NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls `listener` each time that the app returns to the foreground or regains its connection. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromOnline();
  };
}

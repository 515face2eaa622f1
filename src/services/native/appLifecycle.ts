import { AppState, BackHandler, Platform } from 'react-native';

import { createEmitter } from '@/lib/createEmitter';

import type { AppLifecycle } from '../AppLifecycle';

export function createNativeAppLifecycle(): AppLifecycle {
  const foregroundEmitter = createEmitter<boolean>();
  let isForeground = AppState.currentState === 'active';

  function setForeground(nextIsForeground: boolean): void {
    if (nextIsForeground === isForeground) return;
    isForeground = nextIsForeground;
    foregroundEmitter.emit(isForeground);
  }

  AppState.addEventListener('change', (appState) => setForeground(appState === 'active'));
  if (Platform.OS === 'android') {
    // The notification shade and split screen take the window focus without a state change.
    AppState.addEventListener('blur', () => setForeground(false));
    AppState.addEventListener('focus', () => setForeground(AppState.currentState === 'active'));
  }

  return {
    isForeground: () => isForeground,
    onForegroundChange: foregroundEmitter.subscribe,
    onBackPress(listener) {
      // BackHandler calls the newest handler first; returning false passes the press to the router.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return false;
      });
      return () => subscription.remove();
    },
  };
}

import type { Unsubscribe } from '@/lib/createEmitter';

export interface AppLifecycle {
  /** False in the background and after a loss of window focus, as under the notification shade. */
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Reports the system's Back button or gesture before the router handles it. */
  onBackPress(listener: () => void): Unsubscribe;
}

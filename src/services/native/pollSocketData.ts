import { AppState } from 'react-native';
import RNBluetoothClassic from 'react-native-bluetooth-classic';

import type { Unsubscribe } from '@/lib/createEmitter';

const POLL_INTERVAL_MS = 100;

/**
 * Drains the library's unbounded receive buffer. It polls because the library's read listener
 * throws a Java exception, which JavaScript cannot catch, when the socket has just closed.
 */
export function pollSocketData(
  address: string,
  onData: (text: string) => void,
  onLoss: () => void,
): Unsubscribe {
  let isCallPending = false;
  // Timers do not run in the background, so the buffer can hold megabytes on resume.
  let isBufferStale = AppState.currentState === 'background';

  async function drainBuffer(): Promise<void> {
    if (isBufferStale) {
      isBufferStale = false;
      await RNBluetoothClassic.clearFromDevice(address);
      return;
    }
    const text = await RNBluetoothClassic.readFromDevice(address);
    if (text) onData(text);
  }

  const timer = setInterval(() => {
    if (isCallPending || AppState.currentState === 'background') return;
    isCallPending = true;
    drainBuffer()
      .catch(onLoss)
      .finally(() => {
        isCallPending = false;
      });
  }, POLL_INTERVAL_MS);

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') isBufferStale = true;
  });

  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

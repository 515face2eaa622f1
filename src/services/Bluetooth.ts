import type { Unsubscribe } from '@/lib/createEmitter';

export type BluetoothStatus = 'unsupported' | 'noAdapter' | 'permissionDenied' | 'off' | 'ready';

/** The phone's Bluetooth adapter and the permission to use it. No method rejects. */
export interface Bluetooth {
  /** False on iOS, which gives apps no access to classic serial modules. */
  isSupported(): boolean;
  /** Never shows a prompt. */
  getStatus(): Promise<BluetoothStatus>;
  /** Resolves when the permission prompt closes, whatever the answer. */
  requestPermission(): Promise<void>;
  /** Resolves when the enable prompt closes, whatever the answer. */
  requestEnable(): Promise<void>;
  onAdapterStateChange(listener: () => void): Unsubscribe;
}

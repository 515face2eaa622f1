import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PairedDevice } from '@/lib/devices';
import type { Services } from '@/services/Services';

import type { ToastStore } from './toast';

const CONNECT_TIMEOUT_MS = 10_000;

export interface Connection {
  /** A failure returns to "disconnected" and sets `lastError`. */
  state: 'disconnected' | 'connecting' | 'connected';
  device: PairedDevice | null;
  lastError: 'connectFailed' | 'linkLost' | null;
  connectedAt: Date | null;
}

export type ConnectResult = 'connected' | 'failed' | 'cancelled' | 'bluetoothNotReady';

export interface ConnectionState extends Connection {
  /** The device of the current or the most recent link. */
  lastDevice: PairedDevice | null;
  /** True from the loss of the link to `lastDevice` until the next successful connection. */
  canReconnect: boolean;
  connect: (device: PairedDevice) => Promise<ConnectResult>;
  reconnect: () => Promise<ConnectResult>;
  cancelAttempt: () => void;
  disconnect: () => void;
  reportLoss: () => void;
}

export type ConnectionStore = StoreApi<ConnectionState>;

const DISCONNECTED = { state: 'disconnected', device: null, connectedAt: null } as const;

export function createConnectionStore(
  { bluetooth, roverLink }: Services,
  toast: ToastStore,
): ConnectionStore {
  /** Changes whenever an attempt starts or is abandoned, so that the last selection wins. */
  let currentAttemptId = 0;

  const store = createStore<ConnectionState>((set, get) => {
    function startAttempt(device: PairedDevice): number {
      currentAttemptId += 1;
      set({ state: 'connecting', device, lastError: null, connectedAt: null });
      return currentAttemptId;
    }

    async function openLink(device: PairedDevice, attemptId: number): Promise<ConnectResult> {
      const isOpen = await roverLink.connect(device.address, CONNECT_TIMEOUT_MS).then(
        () => true,
        () => false,
      );
      if (attemptId !== currentAttemptId) return 'cancelled';

      if (!isOpen) {
        set({ ...DISCONNECTED, lastError: 'connectFailed' });
        toast.getState().showToast('Could not connect', 'error');
        return 'failed';
      }
      set({ state: 'connected', connectedAt: new Date(), lastDevice: device, canReconnect: false });
      toast.getState().showToast('Connected', 'success');
      return 'connected';
    }

    function disconnect(): void {
      currentAttemptId += 1;
      void roverLink.disconnect();
      set(DISCONNECTED);
    }

    return {
      ...DISCONNECTED,
      lastError: null,
      lastDevice: null,
      canReconnect: false,
      disconnect,

      async connect(device) {
        const { state, device: currentDevice } = get();
        if (currentDevice?.address !== device.address)
          return openLink(device, startAttempt(device));
        // A second tap on the device that is connecting leaves the first tap's attempt running.
        return state === 'connected' ? 'connected' : 'cancelled';
      },

      async reconnect() {
        const { state, lastDevice } = get();
        if (state !== 'disconnected' || !lastDevice) return 'cancelled';

        const attemptId = startAttempt(lastDevice);
        const bluetoothStatus = await bluetooth.getStatus();
        if (attemptId !== currentAttemptId) return 'cancelled';
        if (bluetoothStatus === 'ready') return openLink(lastDevice, attemptId);

        set(DISCONNECTED);
        return 'bluetoothNotReady';
      },

      cancelAttempt() {
        if (get().state === 'connecting') disconnect();
      },

      reportLoss() {
        if (get().state !== 'connected') return;
        void roverLink.disconnect();
        set({ ...DISCONNECTED, lastError: 'linkLost', canReconnect: true });
        toast.getState().showToast('Connection lost', 'error');
      },
    };
  });

  roverLink.onDisconnect(store.getState().reportLoss);
  return store;
}

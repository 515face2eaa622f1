/** Tracks rovers that may have missed their Stop, and stops each one when it connects again. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isMovement } from '@/lib/commands';

import type { ConnectionStore } from './connection';
import type { DriveStore } from './drive';
import type { SettingsStore } from './settings';

/** Writes can resolve for 20 s on a dead link, so a Stop this recent may not have arrived. */
const UNCONFIRMED_STOP_DURATION_MS = 30_000;

export interface PendingStopsState {
  /** The Stop character that was mapped when the link to that address was lost. */
  stopCharsByAddress: ReadonlyMap<string, string>;
}

export type PendingStopsStore = StoreApi<PendingStopsState>;

export function createPendingStopsStore(
  connection: ConnectionStore,
  drive: DriveStore,
  settings: SettingsStore,
): PendingStopsStore {
  const store = createStore<PendingStopsState>(() => ({ stopCharsByAddress: new Map() }));
  const movementEndTimesByAddress = new Map<string, number>();

  function handleLoss(address: string): void {
    const endTime = movementEndTimesByAddress.get(address);
    if (endTime === undefined || Date.now() - endTime > UNCONFIRMED_STOP_DURATION_MS) return;

    const stopCharsByAddress = new Map(store.getState().stopCharsByAddress);
    stopCharsByAddress.set(address, settings.getState().charMap.stop);
    store.setState({ stopCharsByAddress });
  }

  function handleConnect(address: string): void {
    const stopCharsByAddress = new Map(store.getState().stopCharsByAddress);
    const stopChar = stopCharsByAddress.get(address);
    if (stopChar === undefined) return;

    drive.getState().writeStopChar(stopChar);
    // This Stop is unconfirmed too, so a loss soon after it makes it pending again.
    movementEndTimesByAddress.set(address, Date.now());
    stopCharsByAddress.delete(address);
    store.setState({ stopCharsByAddress });
  }

  drive.subscribe(({ currentCommand }, previous) => {
    const address = connection.getState().lastDevice?.address;
    if (address && isMovement(previous.currentCommand) && !isMovement(currentCommand)) {
      movementEndTimesByAddress.set(address, Date.now());
    }
  });

  // The drive store subscribed earlier, so on a loss it has already ended the current movement.
  connection.subscribe(({ state, lastDevice, lastError }, previous) => {
    if (!lastDevice || state === previous.state) return;
    if (state === 'connected') handleConnect(lastDevice.address);
    else if (lastError === 'linkLost') handleLoss(lastDevice.address);
  });

  return store;
}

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

  function wasRecentlyMoving(address: string): boolean {
    if (isMovement(drive.getState().currentCommand)) return true;
    const endTime = movementEndTimesByAddress.get(address);
    return endTime !== undefined && Date.now() - endTime <= UNCONFIRMED_STOP_DURATION_MS;
  }

  function addPendingStop(address: string): void {
    const stopCharsByAddress = new Map(store.getState().stopCharsByAddress);
    stopCharsByAddress.set(address, settings.getState().charMap.stop);
    store.setState({ stopCharsByAddress });
  }

  async function writePendingStop(address: string): Promise<void> {
    const stopChar = store.getState().stopCharsByAddress.get(address);
    if (stopChar === undefined) return;

    const { connectedAt } = connection.getState();
    const isWritten = await drive.getState().writeStopChar(stopChar);
    // A link that closed during the write may not have delivered it, so the entry stays.
    if (!isWritten || connection.getState().connectedAt !== connectedAt) return;

    const stopCharsByAddress = new Map(store.getState().stopCharsByAddress);
    stopCharsByAddress.delete(address);
    store.setState({ stopCharsByAddress });
  }

  drive.subscribe(({ currentCommand }, previous) => {
    const address = connection.getState().lastDevice?.address;
    if (address && isMovement(previous.currentCommand) && !isMovement(currentCommand)) {
      movementEndTimesByAddress.set(address, Date.now());
    }
  });

  connection.subscribe(({ state, lastDevice, lastError }, previous) => {
    if (!lastDevice || state === previous.state) return;
    if (state === 'connected') void writePendingStop(lastDevice.address);
    else if (lastError === 'linkLost' && wasRecentlyMoving(lastDevice.address)) {
      addPendingStop(lastDevice.address);
    }
  });

  return store;
}

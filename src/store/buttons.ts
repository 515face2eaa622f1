/** Touch input: the five Remote buttons and the header's STOP. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isMovement, type Command } from '@/lib/commands';
import type { Services } from '@/services/Services';

import type { DriveStore } from './drive';
import type { SettingsStore } from './settings';

/** The second tap of a double tap on Home's Remote tile lands within this time. */
const ENTRY_GUARD_MS = 300;

export interface ButtonsState {
  areMovementButtonsEnabled: boolean;
  pressButton: (command: Command) => void;
  /** Also for a cancelled touch, and for a held button that unmounts. */
  releaseButton: (command: Command) => void;
  pressHeaderStop: () => void;
}

export type ButtonsStore = StoreApi<ButtonsState>;

export function createButtonsStore(
  { haptics }: Services,
  drive: DriveStore,
  settings: SettingsStore,
): ButtonsStore {
  let entryGuardTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<ButtonsState>((_set, get) => ({
    areMovementButtonsEnabled: false,

    pressButton(command) {
      if (isMovement(command) && !get().areMovementButtonsEnabled) return;
      if (drive.getState().sendCommand(command, 'remote')) haptics.playPulse();
    },

    releaseButton(command) {
      const { mode, currentCommand, sendCommand } = drive.getState();
      const isCurrentMovement =
        mode === 'remote' && isMovement(command) && command === currentCommand;
      if (settings.getState().isHoldEnabled && isCurrentMovement) sendCommand('stop', 'remote');
    },

    pressHeaderStop() {
      drive.getState().stopDriving('stopButton');
      haptics.playPulse();
    },
  }));

  drive.subscribe(({ mode }, previous) => {
    if (mode === previous.mode) return;
    clearTimeout(entryGuardTimer);
    store.setState({ areMovementButtonsEnabled: false });
    if (mode === 'remote') {
      entryGuardTimer = setTimeout(
        () => store.setState({ areMovementButtonsEnabled: true }),
        ENTRY_GUARD_MS,
      );
    }
  });
  return store;
}

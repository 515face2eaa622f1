/** Touch input: the five Remote buttons and the header's STOP. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isMovement, type Command } from '@/lib/commands';
import type { Services } from '@/services/Services';

import type { DriveStore } from './drive';
import type { SettingsStore } from './settings';

/** The second tap of a double tap on one of Home's mode tiles lands within this time. */
const ENTRY_GUARD_MS = 300;

export interface ButtonsState {
  /** While true, no control may start a movement or open the microphone. */
  isEntryGuardActive: boolean;
  pressButton: (command: Command) => void;
  /** Also for a cancelled touch, and for a button that unmounts. */
  releaseButton: (command: Command) => void;
  /** A screen reader's activation, which has no release. */
  activateButton: (command: Command) => void;
  pressHeaderStop: () => void;
}

export type ButtonsStore = StoreApi<ButtonsState>;

export function createButtonsStore(
  { haptics }: Services,
  drive: DriveStore,
  settings: SettingsStore,
): ButtonsStore {
  let entryGuardTimer: ReturnType<typeof setTimeout> | undefined;
  /** The held button that sent the current movement. */
  let heldCommand: Command | null = null;

  function sendButtonCommand(command: Command): boolean {
    if (isMovement(command) && store.getState().isEntryGuardActive) return false;
    const isSent = drive.getState().sendCommand(command, 'remote');
    if (isSent) haptics.playPulse();
    return isSent;
  }

  const store = createStore<ButtonsState>(() => ({
    isEntryGuardActive: true,

    pressButton(command) {
      if (sendButtonCommand(command) && isMovement(command)) heldCommand = command;
    },

    releaseButton(command) {
      if (command !== heldCommand) return;
      heldCommand = null;
      if (settings.getState().isHoldEnabled) drive.getState().sendCommand('stop', 'remote');
    },

    activateButton(command) {
      if (sendButtonCommand(command)) heldCommand = null;
    },

    pressHeaderStop() {
      drive.getState().stopDriving('stopButton');
      haptics.playPulse();
    },
  }));

  drive.subscribe(({ mode, currentCommand }, previous) => {
    if (currentCommand !== heldCommand) heldCommand = null;
    if (mode === previous.mode) return;
    clearTimeout(entryGuardTimer);
    store.setState({ isEntryGuardActive: true });
    if (mode) {
      entryGuardTimer = setTimeout(
        () => store.setState({ isEntryGuardActive: false }),
        ENTRY_GUARD_MS,
      );
    }
  });
  return store;
}

/** The only caller of RoverLink.write, and the one implementation of the stop rule. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isMovement, type Command, type Mode } from '@/lib/commands';
import type { Unsubscribe } from '@/lib/createEmitter';
import type { Services } from '@/services/Services';

import type { ConnectionStore } from './connection';
import type { SettingsStore } from './settings';

/** Below the 200 ms watchdog of the strictest sketches, above their 100 ms per byte. */
const REPEAT_INTERVAL_MS = 150;

export interface SendEvent {
  command: Command;
  char: string;
  source: Mode;
  sentAt: Date;
  ok: boolean;
}

export type StopTrigger = 'stopButton' | 'leave' | 'background' | 'linkClosed' | 'tiltEnded';

/** A source of commands that keeps running after the tap that started it: tilt or listening. */
export interface ContinuousInput {
  source: Mode;
  onStop: (trigger: StopTrigger) => void;
}

export interface DriveState {
  /** The mode whose screen is focused. */
  mode: Mode | null;
  /** The last command written on the open link. The rover counts as moving unless it is Stop. */
  currentCommand: Command;
  lastSent: SendEvent | null;
  enterMode: (mode: Mode) => void;
  leaveMode: () => void;
  /** Whether `source` is the focused mode, the app is in the foreground and the link is open. */
  canDrive: (source: Mode) => boolean;
  /** Returns whether the command was written. */
  sendCommand: (command: Command, source: Mode) => boolean;
  stopDriving: (trigger: StopTrigger) => void;
  registerInput: (input: ContinuousInput) => Unsubscribe;
  /** Writes a Stop character that may belong to an earlier mapping. Creates no SendEvent. */
  writeStopChar: (char: string) => void;
}

export type DriveStore = StoreApi<DriveState>;

export function createDriveStore(
  { appLifecycle, roverLink }: Services,
  connection: ConnectionStore,
  settings: SettingsStore,
): DriveStore {
  let activeInput: ContinuousInput | null = null;
  let repeatTimer: ReturnType<typeof setInterval> | undefined;
  let pendingWrite: Promise<void> | null = null;
  let unsubscribeBackPress: Unsubscribe | undefined;

  function isConnected(): boolean {
    return connection.getState().state === 'connected';
  }

  async function writeChar(char: string): Promise<boolean> {
    const { connectedAt } = connection.getState();
    const write = roverLink.write(char);
    pendingWrite = write;
    try {
      await write;
      return true;
    } catch {
      // A write to an earlier link can reject after the next link has opened.
      if (connection.getState().connectedAt === connectedAt) connection.getState().reportLoss();
      return false;
    } finally {
      if (pendingWrite === write) pendingWrite = null;
    }
  }

  function restartRepeat(command: Command): void {
    clearInterval(repeatTimer);
    if (!isMovement(command) || !settings.getState().isRepeatEnabled) return;
    repeatTimer = setInterval(() => {
      if (!pendingWrite) void writeChar(settings.getState().charMap[command]);
    }, REPEAT_INTERVAL_MS);
  }

  const store = createStore<DriveState>((set, get) => {
    /** The write precedes every state update, so that no subscriber delays it. */
    function writeCommand(command: Command): void {
      const char = settings.getState().charMap[command];
      const writeResult = writeChar(char);
      restartRepeat(command);

      const source = get().mode;
      if (!source) return;
      const event: SendEvent = { command, char, source, sentAt: new Date(), ok: true };
      set({ currentCommand: command, lastSent: event });
      void writeResult.then((ok) => {
        if (!ok && get().lastSent === event) set({ lastSent: { ...event, ok } });
      });
    }

    function canDrive(source: Mode): boolean {
      return get().mode === source && appLifecycle.isForeground() && isConnected();
    }

    function stopDriving(trigger: StopTrigger): void {
      const needsStop =
        trigger === 'stopButton' ||
        isMovement(get().currentCommand) ||
        activeInput?.source === 'tilt';
      if (needsStop && isConnected()) writeCommand('stop');

      clearInterval(repeatTimer);
      set({ currentCommand: 'stop' });
      activeInput?.onStop(trigger);
    }

    return {
      mode: null,
      currentCommand: 'stop',
      lastSent: null,
      canDrive,
      stopDriving,
      writeStopChar: (char) => void writeChar(char),

      enterMode(mode) {
        get().leaveMode();
        unsubscribeBackPress = appLifecycle.onBackPress(() => stopDriving('leave'));
        set({ mode });
      },

      leaveMode() {
        if (!get().mode) return;
        stopDriving('leave');
        unsubscribeBackPress?.();
        connection.getState().cancelAttempt();
        set({ mode: null });
      },

      sendCommand(command, source) {
        const isAllowed = isMovement(command) ? canDrive(source) : isConnected();
        if (isAllowed) writeCommand(command);
        return isAllowed;
      },

      registerInput(input) {
        activeInput = input;
        return () => {
          if (activeInput === input) activeInput = null;
        };
      },
    };
  });

  const { stopDriving } = store.getState();
  // Timers and renders do not run in the background, so the listener itself must write the Stop.
  appLifecycle.onForegroundChange((isForeground) => {
    if (!isForeground) stopDriving('background');
  });
  connection.subscribe(({ state, lastDevice }, previous) => {
    if (previous.state === 'connected' && state !== 'connected') stopDriving('linkClosed');
    if (lastDevice?.address !== previous.lastDevice?.address) store.setState({ lastSent: null });
  });
  return store;
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Command } from '@/lib/commands';
import { matchVoiceAlternatives, type VoiceMatch } from '@/lib/matchVoiceCommand';
import type { Services } from '@/services/Services';
import type { SpeechError } from '@/services/Speech';

import type { DriveStore, StopTrigger } from './drive';

export type VoiceStatus =
  | 'idle'
  | 'requestingPermission'
  | 'listening'
  | 'matched'
  | 'notUnderstood'
  | 'notAvailable'
  | SpeechError;

interface VoiceResult {
  status: VoiceStatus;
  /** The interim text while listening, and the final text afterwards. */
  transcript: string | null;
  matched: Command | null;
}

export interface VoiceState extends VoiceResult {
  listening: boolean;
  /** The microphone's input level, from 0 to 1. */
  level: number;
  /** Starts an attempt, or cancels the one that is running. */
  toggleListening: () => void;
}

export type VoiceStore = StoreApi<VoiceState>;

interface Attempt {
  cleanups: (() => void)[];
}

const IDLE: VoiceResult = { status: 'idle', transcript: null, matched: null };

export function createVoiceStore(
  { appLifecycle, speech }: Services,
  drive: DriveStore,
): VoiceStore {
  let currentAttempt: Attempt | null = null;

  const store = createStore<VoiceState>(() => ({
    ...IDLE,
    listening: false,
    level: 0,
    toggleListening,
  }));

  function toggleListening(): void {
    if (currentAttempt) endAttempt(IDLE);
    else if (canListen()) void startAttempt();
  }

  function canListen(): boolean {
    return store.getState().status !== 'notAvailable' && drive.getState().canDrive('voice');
  }

  function endAttempt(result: VoiceResult): void {
    const cleanups = currentAttempt?.cleanups ?? [];
    currentAttempt = null;
    cleanups.forEach((cleanup) => cleanup());
    store.setState({ ...result, listening: false, level: 0 });
  }

  function handleStop(trigger: StopTrigger): void {
    // The permission prompt itself sends the app to the background.
    if (trigger === 'background' && store.getState().status === 'requestingPermission') return;
    endAttempt(IDLE);
  }

  function handleMatch({ transcript, command }: VoiceMatch): void {
    if (command) drive.getState().sendCommand(command, 'voice');
    endAttempt({
      status: command ? 'matched' : 'notUnderstood',
      transcript: transcript || null,
      matched: command,
    });
  }

  function handleInterimResult(alternatives: string[]): void {
    const match = matchVoiceAlternatives(alternatives);
    // An interim result can be revised, so it may stop the rover but never starts a movement.
    if (match.command === 'stop') handleMatch(match);
    else store.setState({ transcript: match.transcript || null });
  }

  async function startAttempt(): Promise<void> {
    const attempt: Attempt = {
      cleanups: [drive.getState().registerInput({ source: 'voice', onStop: handleStop })],
    };
    currentAttempt = attempt;

    let isGranted = await speech.hasPermission();
    if (!isGranted && attempt === currentAttempt) {
      store.setState({ ...IDLE, status: 'requestingPermission' });
      isGranted = await speech.requestPermission();
    }
    if (attempt !== currentAttempt) return;
    if (!isGranted) return endAttempt({ ...IDLE, status: 'permissionDenied' });
    if (!canListen()) return endAttempt(IDLE);

    store.setState({ ...IDLE, status: 'listening', listening: true });
    attempt.cleanups.push(
      speech.listen({
        onLevel: (level) => store.setState({ level }),
        onInterimResult: handleInterimResult,
        onFinalResult: (alternatives) => handleMatch(matchVoiceAlternatives(alternatives)),
        onError: (error) => endAttempt({ ...IDLE, status: error }),
      }),
    );
  }

  function resetStatus(): void {
    store.setState({ ...IDLE, status: speech.isAvailable() ? 'idle' : 'notAvailable' });
  }

  /** The user may have granted the permission or installed a speech service in system settings. */
  async function recheckStatus(): Promise<void> {
    const { status } = store.getState();
    const needsReset =
      status === 'notAvailable' ||
      (status === 'permissionDenied' && (await speech.hasPermission()));
    if (needsReset && store.getState().status === status) resetStatus();
  }

  drive.subscribe(({ mode }, previous) => {
    if (mode === 'voice' && previous.mode !== 'voice') resetStatus();
  });
  appLifecycle.onForegroundChange((isForeground) => {
    if (isForeground) void recheckStatus();
  });
  return store;
}

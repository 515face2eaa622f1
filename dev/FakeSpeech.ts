import type { Speech, SpeechError, SpeechListener } from '@/services/Speech';

export type SpeechStep =
  { level: number } | { interim: string[] } | { final: string[] } | { error: SpeechError };

/** "prompting" leaves each permission request pending, as an unanswered prompt does. */
export type MicrophonePermission = 'granted' | 'denied' | 'prompting';

export const SPEECH_STEP_INTERVAL_MS = 150;

const DEFAULT_TRANSCRIPTS = ['go forward', 'turn left', 'turn right', 'go back', 'banana', 'stop'];

function createTranscriptSteps(transcript: string): SpeechStep[] {
  const [firstWord = ''] = transcript.split(' ');
  return [
    { level: 0.4 },
    { level: 0.9 },
    { interim: [firstWord] },
    { level: 0.6 },
    { final: [transcript] },
  ];
}

/** Plays one queued script per attempt, or the next default transcript if none is queued. */
export class FakeSpeech implements Speech {
  isListening = false;
  private isServiceInstalled = true;
  private permission: MicrophonePermission = 'granted';
  private resolvePrompt: ((isGranted: boolean) => void) | null = null;
  private defaultTranscriptIndex = 0;
  private readonly queuedScripts: SpeechStep[][] = [];

  isAvailable(): boolean {
    return this.isServiceInstalled;
  }

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  requestPermission(): Promise<boolean> {
    if (this.permission !== 'prompting') return this.hasPermission();
    return new Promise((resolve) => {
      this.resolvePrompt = resolve;
    });
  }

  listen(listener: SpeechListener): () => void {
    const steps = this.queuedScripts.shift() ?? this.takeDefaultScript();
    const endAttempt = (): void => {
      clearInterval(timer);
      this.isListening = false;
    };
    const timer = setInterval(() => {
      const step = steps.shift();
      if (!step) return;
      if ('level' in step) return listener.onLevel(step.level);
      if ('interim' in step) return listener.onInterimResult(step.interim);
      endAttempt();
      if ('final' in step) listener.onFinalResult(step.final);
      else listener.onError(step.error);
    }, SPEECH_STEP_INTERVAL_MS);

    this.isListening = true;
    return endAttempt;
  }

  queueTranscript(transcript: string): void {
    this.queueSteps(createTranscriptSteps(transcript));
  }

  /** An attempt whose steps hold no final result or error listens until it is cancelled. */
  queueSteps(steps: SpeechStep[]): void {
    this.queuedScripts.push([...steps]);
  }

  setAvailable(isAvailable: boolean): void {
    this.isServiceInstalled = isAvailable;
  }

  /** Also answers a pending permission request. */
  setPermission(permission: MicrophonePermission): void {
    this.permission = permission;
    this.resolvePrompt?.(permission === 'granted');
    this.resolvePrompt = null;
  }

  private takeDefaultScript(): SpeechStep[] {
    const transcript = DEFAULT_TRANSCRIPTS[this.defaultTranscriptIndex] ?? '';
    this.defaultTranscriptIndex = (this.defaultTranscriptIndex + 1) % DEFAULT_TRANSCRIPTS.length;
    return createTranscriptSteps(transcript);
  }
}

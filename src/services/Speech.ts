export type SpeechError =
  'permissionDenied' | 'serviceNotAllowed' | 'languageNotSupported' | 'serviceUnavailable';

export interface SpeechListener {
  /** `level` ranges from 0 to 1. */
  onLevel(level: number): void;
  /** `alternatives` has the best transcript first. */
  onInterimResult(alternatives: string[]): void;
  /** Ends the attempt. `alternatives` is empty after silence. */
  onFinalResult(alternatives: string[]): void;
  /** Ends the attempt. */
  onError(error: SpeechError): void;
}

/** English speech recognition, one utterance per attempt. No method rejects. */
export interface Speech {
  isAvailable(): boolean;
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** The prompt sends the app to the background; the promise resolves after it has returned. */
  requestPermission(): Promise<boolean>;
  /**
   * Starts an attempt and returns the function that cancels it. `listener` is not called after
   * the attempt has ended or was cancelled.
   */
  listen(listener: SpeechListener): () => void;
}

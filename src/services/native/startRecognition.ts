import {
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { Unsubscribe } from '@/lib/createEmitter';
import { COMMANDS_BY_WORD } from '@/lib/matchVoiceCommand';

import type { SpeechError, SpeechListener } from '../Speech';

/** The library has no timeout. This one limits the silence, and then the utterance. */
const LISTENING_TIMEOUT_MS = 8000;
/** `volumechange` values range from about -2 to this value. */
const MAX_VOLUME = 10;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: 'en-US',
  continuous: false,
  interimResults: true,
  contextualStrings: [...COMMANDS_BY_WORD.keys()],
  // The default language model often misses single words.
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};

function toSpeechError(code: ExpoSpeechRecognitionErrorCode): SpeechError {
  switch (code) {
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
      return 'serviceNotAllowed';
    case 'language-not-supported':
      return 'languageNotSupported';
    default:
      return 'serviceUnavailable';
  }
}

/** Starts the recogniser and translates its events into calls to `listener` until unsubscribed. */
export function startRecognition(listener: SpeechListener): Unsubscribe {
  function reportSilence(): void {
    listener.onFinalResult([]);
  }

  let timer = setTimeout(reportSilence, LISTENING_TIMEOUT_MS);
  // Events carry no attempt identifier. A `result` or `end` that precedes `audiostart` belongs
  // to the previous attempt.
  let hasAudioStarted = false;

  const subscriptions = [
    Recognizer.addListener('audiostart', () => {
      hasAudioStarted = true;
    }),
    Recognizer.addListener('speechstart', () => {
      clearTimeout(timer);
      timer = setTimeout(reportSilence, LISTENING_TIMEOUT_MS);
    }),
    Recognizer.addListener('volumechange', ({ value }) => {
      listener.onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
    }),
    Recognizer.addListener('result', ({ isFinal, results }) => {
      if (!hasAudioStarted) return;
      const alternatives = results.map((result) => result.transcript);
      if (isFinal) listener.onFinalResult(alternatives);
      else listener.onInterimResult(alternatives);
    }),
    Recognizer.addListener('error', ({ error }) => {
      if (error === 'no-speech' || error === 'speech-timeout') reportSilence();
      else if (error !== 'aborted') listener.onError(toSpeechError(error));
    }),
    Recognizer.addListener('end', () => {
      if (hasAudioStarted) reportSilence();
    }),
  ];
  Recognizer.start(RECOGNITION_OPTIONS);

  return () => {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

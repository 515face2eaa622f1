import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';

import type { Unsubscribe } from '@/lib/createEmitter';

import type { Speech, SpeechListener } from '../Speech';
import { enqueuePermissionRequest } from './permissionQueue';
import { startRecognition } from './startRecognition';

const TEARDOWN_TIMEOUT_MS = 500;

/** Aborts the recogniser. Resolves on its `end` event, or after TEARDOWN_TIMEOUT_MS. */
function abortRecognition(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, TEARDOWN_TIMEOUT_MS);
    const subscription = Recognizer.addListener('end', stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }

    // The library emits `end` for an abort even when the recogniser is idle.
    Recognizer.abort();
  });
}

/** Expo's permission calls reject when there is no activity, which counts as a denial. */
function resolvePermission(response: Promise<{ granted: boolean }>): Promise<boolean> {
  return response.then(
    ({ granted }) => granted,
    () => false,
  );
}

export function createNativeSpeech(): Speech {
  let previousTeardown: Promise<void> = Promise.resolve();

  function listen(listener: SpeechListener): () => void {
    let hasEnded = false;
    let unsubscribe: Unsubscribe | null = null;

    function endAttempt(): void {
      hasEnded = true;
      if (!unsubscribe) return;
      unsubscribe();
      unsubscribe = null;
      previousTeardown = abortRecognition();
    }

    void previousTeardown.then(() => {
      if (hasEnded) return;
      unsubscribe = startRecognition({
        ...listener,
        onFinalResult(alternatives) {
          // The listener runs first, so that the abort does not delay its write.
          listener.onFinalResult(alternatives);
          endAttempt();
        },
        onError(error) {
          listener.onError(error);
          endAttempt();
        },
      });
    });
    return endAttempt;
  }

  return {
    isAvailable: () => Recognizer.isRecognitionAvailable(),
    hasPermission: () => resolvePermission(Recognizer.getPermissionsAsync()),
    requestPermission: () =>
      resolvePermission(enqueuePermissionRequest(() => Recognizer.requestPermissionsAsync())),
    listen,
  };
}

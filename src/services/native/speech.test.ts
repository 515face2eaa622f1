import { abortRecognition, speechModule } from '@test/support/expoNativeModules';

import { createNativeSpeech } from './speech';

const advanceTime = jest.advanceTimersByTimeAsync;
const EVENT_NAMES = ['audiostart', 'speechstart', 'volumechange', 'result', 'error', 'end'];

let speech;

beforeEach(() => {
  jest.resetAllMocks();
  EVENT_NAMES.forEach((name) => speechModule.removeAllListeners(name));
  speech = createNativeSpeech();
});

function emitResult(transcripts: string[], isFinal = true) {
  speechModule.emit('result', {
    isFinal,
    results: transcripts.map((transcript) => ({ transcript })),
  });
}

/** Records each call to the listener as [method, argument]. */
async function requestAttempt() {
  const calls: [string, unknown][] = [];
  const cancel = speech.listen({
    onLevel: (level) => calls.push(['level', level]),
    onInterimResult: (alternatives) => calls.push(['interim', alternatives]),
    onFinalResult: (alternatives) => calls.push(['final', alternatives]),
    onError: (error) => calls.push(['error', error]),
  });
  await advanceTime(0);
  return { calls, cancel };
}

async function startAttempt() {
  const attempt = await requestAttempt();
  speechModule.emit('audiostart', {});
  return attempt;
}

test('starts one English utterance with the language model for single words', async () => {
  await startAttempt();

  expect(speechModule.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: 'en-US',
      continuous: false,
      interimResults: true,
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
      contextualStrings: expect.arrayContaining(['forward', 'backward', 'left', 'right', 'stop']),
    }),
  );
});

test('reports interim results and then one final result', async () => {
  const { calls } = await startAttempt();

  emitResult(['go'], false);
  emitResult(['go left', 'golf']);
  speechModule.emit('end');

  expect(calls).toEqual([
    ['interim', ['go']],
    ['final', ['go left', 'golf']],
  ]);
});

test.each([
  [-2, 0],
  [5, 0.5],
  [12, 1],
])('volume %d gives level %d', async (value, level) => {
  const { calls } = await startAttempt();

  speechModule.emit('volumechange', { value });

  expect(calls).toEqual([['level', level]]);
});

test.each([
  ['no-speech', ['final', []]],
  ['speech-timeout', ['final', []]],
  ['network', ['error', 'serviceUnavailable']],
  ['busy', ['error', 'serviceUnavailable']],
  ['client', ['error', 'serviceUnavailable']],
  ['too-many-requests', ['error', 'serviceUnavailable']],
  ['unknown', ['error', 'serviceUnavailable']],
  ['audio-capture', ['error', 'serviceUnavailable']],
  ['a-future-code', ['error', 'serviceUnavailable']],
  ['language-not-supported', ['error', 'languageNotSupported']],
  ['not-allowed', ['error', 'permissionDenied']],
  ['service-not-allowed', ['error', 'serviceNotAllowed']],
])('the error %s gives the one outcome %j', async (error, outcome) => {
  const { calls } = await requestAttempt();

  speechModule.emit('error', { error });
  speechModule.emit('end');

  expect(calls).toEqual([outcome]);
});

test('an end without a result is silence', async () => {
  const { calls } = await startAttempt();

  speechModule.emit('end');

  expect(calls).toEqual([['final', []]]);
});

test.each([
  [7999, []],
  [8000, [['final', []]]],
])('%d ms of silence give %j', async (elapsedMs, expected) => {
  const { calls } = await startAttempt();

  await advanceTime(elapsedMs);

  expect(calls).toEqual(expected);
});

test.each([
  [7999, []],
  [8000, [['final', []]]],
])('%d ms after speech starts late, the calls are %j', async (elapsedMs, expected) => {
  const { calls } = await startAttempt();
  await advanceTime(7000);

  speechModule.emit('speechstart');
  await advanceTime(elapsedMs);

  expect(calls).toEqual(expected);
});

test('the timeout releases the microphone', async () => {
  await startAttempt();

  await advanceTime(8000);

  expect(abortRecognition).toHaveBeenCalledTimes(1);
});

test('cancelling aborts the recogniser and discards a late result', async () => {
  const { calls, cancel } = await startAttempt();

  cancel();
  emitResult(['forward']);

  expect([abortRecognition.mock.calls.length, calls]).toEqual([1, []]);
});

test('cancelling leaves no timer or listener once the recogniser has ended', async () => {
  const { cancel } = await startAttempt();

  cancel();
  speechModule.emit('end');

  expect(jest.getTimerCount()).toBe(0);
  expect(EVENT_NAMES.filter((name) => speechModule.listenerCount(name) > 0)).toEqual([]);
});

describe('an attempt that directly follows a cancelled one', () => {
  async function requestSecondAttempt() {
    (await startAttempt()).cancel();
    speechModule.start.mockClear();
    return requestAttempt();
  }

  test('does not start before the end event', async () => {
    await requestSecondAttempt();

    expect(speechModule.start).not.toHaveBeenCalled();
  });

  test.each([
    ['on the end event', () => speechModule.emit('end')],
    ['after 500 ms without an end event', () => advanceTime(500)],
  ])('starts %s', async (_name, endTeardown) => {
    await requestSecondAttempt();

    await endTeardown();
    await advanceTime(0);

    expect(speechModule.start).toHaveBeenCalledTimes(1);
  });

  test('never starts if it is cancelled while waiting', async () => {
    const { cancel } = await requestSecondAttempt();

    cancel();
    await advanceTime(500);

    expect(speechModule.start).not.toHaveBeenCalled();
  });

  test('ignores late events of the previous attempt', async () => {
    const { calls } = await requestSecondAttempt();
    await advanceTime(500);

    emitResult(['forward']);
    speechModule.emit('error', { error: 'aborted' });
    speechModule.emit('end');

    expect(calls).toEqual([]);
  });
});

test('hasPermission reads the permission without a prompt', async () => {
  speechModule.getPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await speech.hasPermission()).toBe(true);
  expect(speechModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a rejected permission request is a denial', async () => {
  speechModule.requestPermissionsAsync.mockRejectedValue(new Error('No activity'));

  expect(await speech.requestPermission()).toBe(false);
});

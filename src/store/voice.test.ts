import type { SpeechStep } from '@dev/FakeSpeech';
import { advanceTime, createDrivingHarness, type Harness } from '@test/support/storeHarness';

test.each<[SpeechStep[], string]>([
  [[{ final: ['Stop.'] }], 'x'],
  [[{ final: ['Left, please'] }], 'a'],
  [[{ final: ['go backwards'] }], 's'],
  [[{ final: ['turn write'] }], 'd'],
  [[{ final: ['left then right'] }], 'a'],
  [[{ final: ['background'] }], ''],
  [[{ final: [''] }], ''],
  [[{ final: [] }], ''],
  [[{ final: ['shop', 'stop'] }], 'x'],
  [[{ final: ['banana', 'back'] }], ''],
  [[{ interim: ['stop'] }, { final: [''] }], 'x'],
  [[{ interim: ['stop'] }, { final: ['stop'] }], 'x'],
  [[{ interim: ['left'] }, { final: ['banana'] }], ''],
  [[{ error: 'serviceUnavailable' }], ''],
])('%j writes %j', async (steps, expected) => {
  const app = await createDrivingHarness('voice');

  await app.playSpeech(steps);

  expect(app.getWrittenChars()).toBe(expected);
});

test('an interim Stop ends listening', async () => {
  const app = await createDrivingHarness('voice');

  await app.playSpeech([{ interim: ['stop'] }]);

  expect(app.services.speech.isListening).toBe(false);
});

test('the input level is exposed while listening', async () => {
  const app = await createDrivingHarness('voice');

  await app.playSpeech([{ level: 0.7 }]);

  expect(app.voice.getState().level).toBe(0.7);
});

test.each<[string, (app: Harness) => void]>([
  ['a second tap', (app) => app.voice.getState().toggleListening()],
  ['STOP', (app) => app.buttons.getState().pressHeaderStop()],
  ['leaving', (app) => app.drive.getState().leaveMode()],
  ['backgrounding', (app) => app.services.appLifecycle.setForeground(false)],
  ['link loss', (app) => app.services.roverLink.dropConnection()],
])('a result that is due after %s is discarded', async (_name, interrupt) => {
  const app = await createDrivingHarness('voice');
  app.services.speech.queueTranscript('forward');
  app.voice.getState().toggleListening();
  await advanceTime(0);

  interrupt(app);
  await advanceTime(5000);

  expect(app.getWrittenChars()).not.toContain('w');
  expect(app.voice.getState()).toMatchObject({ status: 'idle', transcript: null });
});

test('STOP during the permission check prevents listening', async () => {
  const app = await createDrivingHarness('voice');

  app.voice.getState().toggleListening();
  app.buttons.getState().pressHeaderStop();
  await advanceTime(0);

  expect(app.services.speech.isListening).toBe(false);
});

test('a granted permission is not requested again', async () => {
  const app = await createDrivingHarness('voice');
  const requestSpy = jest.spyOn(app.services.speech, 'requestPermission');

  await app.playSpeech([{ final: ['left'] }]);

  expect(requestSpy).not.toHaveBeenCalled();
});

describe('permission prompt', () => {
  async function createPromptingHarness() {
    const app = await createDrivingHarness('voice');
    app.services.speech.setPermission('prompting');
    await app.playSpeech([]);
    app.services.appLifecycle.setForeground(false);
    return app;
  }

  test('listening starts after a grant, although the prompt backgrounded the app', async () => {
    const app = await createPromptingHarness();

    app.services.appLifecycle.setForeground(true);
    app.services.speech.setPermission('granted');
    await advanceTime(0);

    expect(app.services.speech.isListening).toBe(true);
  });

  test('a grant that arrives in the background starts nothing', async () => {
    const app = await createPromptingHarness();

    app.services.speech.setPermission('granted');
    await advanceTime(0);

    expect(app.services.speech.isListening).toBe(false);
  });

  test('a denial clears when the user returns from settings with the permission', async () => {
    const app = await createPromptingHarness();
    app.services.speech.setPermission('denied');
    await advanceTime(0);

    app.services.speech.setPermission('granted');
    app.services.appLifecycle.setForeground(true);
    await advanceTime(0);

    expect(app.voice.getState().status).toBe('idle');
  });
});

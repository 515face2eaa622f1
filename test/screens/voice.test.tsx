import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@dev/createFakeServices';
import type { SpeechStep } from '@dev/FakeSpeech';
import {
  connectRover,
  getButton,
  renderApp,
  renderConnectedScreen,
  tapButton,
} from '@test/support/renderApp';

test.each<[SpeechStep, string]>([
  [{ level: 0.5 }, 'Listening…'],
  [{ interim: ['turn'] }, '“turn…”'],
  [{ final: ['background'] }, "Not understood: 'background'"],
  [{ final: [] }, 'Not understood'],
  [{ final: ['  '] }, 'Not understood'],
  [{ error: 'serviceUnavailable' }, 'Speech service unavailable, try again'],
  [{ error: 'serviceNotAllowed' }, 'The speech service is blocked'],
  [{ error: 'languageNotSupported' }, 'English is needed'],
  [{ error: 'permissionDenied' }, 'Microphone permission needed'],
])('%j shows "%s" and leaves Command usable', async (step, text) => {
  const app = await renderConnectedScreen('Voice');

  await app.playSpeech([step]);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(getButton('Command')).toBeEnabled();
});

test('a double tap on the Voice tile does not open the microphone', async () => {
  const app = await renderApp();
  await connectRover();

  await tapButton('Voice');
  await tapButton('Command');

  expect(app.services.speech.isListening).toBe(false);
});

test('a tap while listening cancels', async () => {
  const app = await renderConnectedScreen('Voice');
  await app.playSpeech([]);

  await tapButton('Command');

  expect(app.services.speech.isListening).toBe(false);
  expect(screen.getByText('Tap, then speak')).toBeOnTheScreen();
});

test('the permission prompt has its own state', async () => {
  const app = await renderConnectedScreen('Voice');
  app.services.speech.setPermission('prompting');

  await tapButton('Command');

  expect(screen.getByText('Allow the microphone')).toBeOnTheScreen();
});

test('a denial offers Open settings', async () => {
  const app = await renderConnectedScreen('Voice');
  app.services.speech.setPermission('denied');
  await tapButton('Command');

  await tapButton('Open settings');

  expect(app.services.systemSettings.openedPages).toEqual(['app']);
});

test('without a recognition service, Command is disabled with the reason', async () => {
  const services = createFakeServices();
  services.speech.setAvailable(false);

  await renderConnectedScreen('Voice', { services });

  expect(screen.getByText('Voice recognition not available on this device')).toBeOnTheScreen();
  expect(getButton('Command')).toBeDisabled();
});

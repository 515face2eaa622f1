import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { RAW_READINGS } from '@dev/FakeAccelerometer';
import * as format from '@/lib/format';
import {
  advanceTime,
  connectRover,
  getButton,
  renderApp,
  renderConnectedScreen,
  tapButton,
} from '@test/support/renderApp';
import { tapTouchButton, touchDown } from '@test/support/touch';

function getTab(label: string) {
  return screen.getByRole('tab', { name: label });
}

async function selectTab(label: string) {
  fireEvent.press(getTab(label));
  await advanceTime(0);
}

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

async function renderMovingApp(modeLabel = 'Remote') {
  const app = await renderConnectedScreen(modeLabel);
  if (modeLabel === 'Remote') tapTouchButton('Forward');
  if (modeLabel === 'Voice') await app.playSpeech([{ final: ['forward'] }]);
  if (modeLabel === 'Tilt') {
    touchDown('Start tilt');
    await app.emitReadings(RAW_READINGS.flat);
    await app.emitReadings(RAW_READINGS.topEdgeDown);
  }
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['Remote', 'Voice'],
  ['Voice', 'Tilt'],
  ['Tilt', 'Remote'],
])('a rover that is moving in %s', (modeLabel, otherModeLabel) => {
  test.each([
    ['Back', () => tapButton('Back')],
    ['the hardware Back button', pressHardwareBack],
    ['a mode tab', () => selectTab(otherModeLabel)],
    ['the link to Monitor', () => tapButton('Last sent')],
    ['an external link', async () => act(() => router.push('/help'))],
    ['STOP', async () => tapTouchButton('STOP')],
  ])('gets one Stop from %s', async (_name, trigger) => {
    const app = await renderMovingApp(modeLabel);

    await trigger();
    await advanceTime(1000);

    expect(app.getWrittenChars()).toBe('wx');
  });
});

test('a mode tab writes Stop before the route changes', async () => {
  const app = await renderMovingApp();
  const replaceSpy = jest.spyOn(router, 'replace').mockImplementation(() => {});

  await selectTab('Voice');

  expect([replaceSpy.mock.calls, app.getWrittenChars()]).toEqual([[['/voice']], 'wx']);
});

test('a screen that fails to render stops the rover', async () => {
  const app = await renderMovingApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(format, 'formatTime').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });

  touchDown('Left');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(app.getWrittenChars()).toBe('wax');
});

test('a tab selects its mode', async () => {
  const app = await renderConnectedScreen('Remote');

  await selectTab('Tilt');

  expect(getTab('Tilt')).toBeSelected();
  expect(app.stores.drive.getState().mode).toBe('tilt');
});

test.each([
  ['Back', () => tapButton('Back')],
  ['the hardware Back button', pressHardwareBack],
])('%s returns to Home after several tabs', async (_name, goBack) => {
  const app = await renderConnectedScreen('Remote');
  await selectTab('Voice');
  await selectTab('Tilt');

  await goBack();

  expect([app.getPathname(), router.canGoBack()]).toEqual(['/', false]);
});

test('a double tap on a tile opens one screen, which can drive', async () => {
  const app = await renderApp();
  await connectRover();
  const tile = getButton('Remote');

  fireEvent.press(tile);
  fireEvent.press(tile);
  await advanceTime(300);
  tapTouchButton('Forward');
  await pressHardwareBack();

  expect([app.getWrittenChars(), app.getPathname()]).toEqual(['wx', '/']);
});

test('driving works again after returning from Monitor', async () => {
  const app = await renderConnectedScreen('Remote');
  await tapButton('Last sent');

  await tapButton('Back');
  await advanceTime(300);
  tapTouchButton('Left');

  expect(app.getWrittenChars()).toBe('a');
});

test('the latest reply is shown', async () => {
  const app = await renderConnectedScreen('Remote');

  app.emitData('ready\r\nbattery <b>7.4</b> V\r\n');

  expect(screen.getByText('battery <b>7.4</b> V')).toBeOnTheScreen();
});

describe('keep-awake', () => {
  test('is on while a mode screen is connected', async () => {
    const app = await renderConnectedScreen('Remote');

    expect(app.services.display.isKeptAwake).toBe(true);
  });

  test.each([
    ['leaving', () => tapButton('Back')],
    ['another screen covering it', () => tapButton('Last sent')],
    ['link loss', (app) => app.dropConnection()],
  ])('ends on %s', async (_name, trigger) => {
    const app = await renderConnectedScreen('Remote');

    await trigger(app);

    expect(app.services.display.isKeptAwake).toBe(false);
  });
});

test('an unknown link shows the not-found screen, which leads to Home', async () => {
  const app = await renderApp({ initialUrl: '/missing' });

  await tapButton('Go to Home');

  expect(app.getPathname()).toBe('/');
});

/** How to reach each screen state from Home on a cold start. */
import { expect, type Page } from '@playwright/test';

import { RAW_READINGS } from '@dev/FakeAccelerometer';
import type { SpeechStep } from '@dev/FakeSpeech';
import type { PairedDevice } from '@/lib/devices';

import {
  connectRover,
  createClassroomDevices,
  getButton,
  getVisibleText,
  openApp,
  openConnectedScreen,
  ROVER,
  sayPhrase,
  setReading,
  startTilt,
} from './preview';

type OpenState = (page: Page) => Promise<unknown>;

const LONG_NAME = 'Year 9 robotics club obstacle course rover number twelve Mk2';
const MIXED_DEVICES: PairedDevice[] = [
  ROVER,
  { name: LONG_NAME, address: '24:6F:28:B1:70:0A', bonded: true },
  { name: null, address: '00:21:13:01:9B:E4', bonded: true },
  { name: 'JDY-23', address: '11:89:9A:A3:40:52', bonded: true, isLowEnergyOnly: true },
];

const tap =
  (label: string): OpenState =>
  (page) =>
    getButton(page, label).click();
const run =
  (script: () => void): OpenState =>
  (page) =>
    page.evaluate(script);
const waitForText =
  (text: string): OpenState =>
  (page) =>
    expect(getVisibleText(page, text).first()).toBeVisible();
const setDevices =
  (devices: PairedDevice[]): OpenState =>
  (page) =>
    page.evaluate((value) => devServices.roverLink.setDevices(value), devices);
const queueSpeech =
  (steps: SpeechStep[]): OpenState =>
  (page) =>
    page.evaluate((value) => devServices.speech.queueSteps(value), steps);
const emitData =
  (text: string): OpenState =>
  (page) =>
    page.evaluate((value) => devServices.roverLink.emitData(value), text);
const fillField =
  (label: string, text: string): OpenState =>
  (page) =>
    page.getByRole('textbox', { name: label }).fill(text);
const openConnected =
  (tileLabel: string): OpenState =>
  async (page) => {
    await openConnectedScreen(page, tileLabel);
    await waitForToastToClose(page);
  };

async function waitForToastToClose(page: Page): Promise<void> {
  await expect(page.getByRole('alert')).toHaveCount(0);
}

/** The stores read the platform once, so the fake must change before they are created. */
async function reloadAsIos(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.defineProperty(globalThis, 'devServices', {
      set: (services: typeof devServices) => services.bluetooth.setAdapterStatus('unsupported'),
    });
  });
  await openApp(page);
}

const dropLink = run(() => devServices.roverLink.dropConnection());
const refuseConnections = run(() => devServices.roverLink.setRefusing(true));
const delayConnections = run(() => devServices.roverLink.setConnectDelay(9000));
const loseLinkWhileMoving = [openConnected('Remote'), tap('Forward'), dropLink];
const connectLongName: OpenState[] = [
  setDevices(MIXED_DEVICES),
  (page) => connectRover(page, LONG_NAME),
  waitForToastToClose,
];

function getTiltSteps(pose: keyof typeof RAW_READINGS): OpenState[] {
  return [openConnected('Tilt'), startTilt, (page) => setReading(page, RAW_READINGS[pose])];
}

function getSpeechSteps(steps: SpeechStep[], expectedText: string): OpenState[] {
  return [openConnected('Voice'), queueSpeech(steps), tap('Command'), waitForText(expectedText)];
}

export const SCREEN_STATES: Record<string, OpenState[]> = {
  'home-disconnected': [],
  'home-connected-toast': [connectRover],
  'home-connected': [connectRover, waitForToastToClose],
  'home-long-name': connectLongName,
  'home-lost-while-moving': [...loseLinkWhileMoving, tap('Back')],
  'home-unsaved': [tap('Configuration'), tap('FBLRS'), tap('Back')],
  'home-ios': [reloadAsIos],

  'picker-list': [setDevices(MIXED_DEVICES), tap('Connect')],
  'picker-classroom': [setDevices(createClassroomDevices(50)), tap('Connect')],
  'picker-loading': [
    run(() => {
      devServices.bluetooth.getStatus = () => new Promise(() => {});
    }),
    tap('Connect'),
  ],
  'picker-empty': [setDevices([]), tap('Connect')],
  'picker-bluetooth-off': [
    run(() => devServices.bluetooth.setAdapterStatus('off')),
    tap('Connect'),
  ],
  'picker-no-adapter': [
    run(() => devServices.bluetooth.setAdapterStatus('noAdapter')),
    tap('Connect'),
  ],
  'picker-denied': [run(() => devServices.bluetooth.setPermissionGranted(false)), tap('Connect')],
  'picker-list-failed': [run(() => devServices.roverLink.setListFailing(true)), tap('Connect')],
  'picker-connecting': [delayConnections, tap('Connect'), tap('HC-05')],
  'picker-connected': [...connectLongName, tap('Connected to')],
  'picker-failed': [
    refuseConnections,
    tap('Connect'),
    tap('HC-05'),
    waitForText('Could not connect'),
  ],
  'picker-low-energy': [setDevices(MIXED_DEVICES), tap('Connect'), tap('JDY-23')],
  'picker-ios': [reloadAsIos, tap('Disconnected')],

  'remote-disconnected': [tap('Remote')],
  'remote-idle': [...connectLongName, tap('Remote')],
  'remote-left': [openConnected('Remote'), tap('Left')],
  'remote-lost': loseLinkWhileMoving,
  'remote-reconnecting': [
    ...loseLinkWhileMoving,
    waitForToastToClose,
    delayConnections,
    tap('Reconnect'),
  ],
  'remote-reconnect-failed': [
    ...loseLinkWhileMoving,
    refuseConnections,
    tap('Reconnect'),
    waitForText('Could not connect'),
  ],

  'voice-disconnected': [tap('Voice')],
  'voice-idle': [openConnected('Voice')],
  'voice-asking': [
    run(() => devServices.speech.setPermission('prompting')),
    openConnected('Voice'),
    tap('Command'),
  ],
  'voice-denied': [
    run(() => devServices.speech.setPermission('denied')),
    openConnected('Voice'),
    tap('Command'),
  ],
  'voice-listening': getSpeechSteps([{ level: 0.8 }, { interim: ['turn'] }], '“turn…”'),
  'voice-matched': [
    openConnected('Voice'),
    (page) => sayPhrase(page, 'turn right'),
    waitForText('turning right'),
  ],
  'voice-not-understood': getSpeechSteps([{ final: ['banana'] }], 'Not understood'),
  'voice-silence': getSpeechSteps([{ final: [] }], 'Not understood'),
  'voice-service-unavailable': getSpeechSteps([{ error: 'serviceUnavailable' }], 'unavailable'),
  'voice-service-blocked': getSpeechSteps([{ error: 'serviceNotAllowed' }], 'blocked'),
  'voice-language': getSpeechSteps([{ error: 'languageNotSupported' }], 'English is needed'),
  'voice-not-available': [
    run(() => devServices.speech.setAvailable(false)),
    openConnected('Voice'),
  ],

  'tilt-disconnected': [tap('Tilt')],
  'tilt-off': [openConnected('Tilt')],
  'tilt-awaiting-neutral': [
    openConnected('Tilt'),
    (page) => setReading(page, RAW_READINGS.bottomEdgeDown),
    tap('Start tilt'),
  ],
  'tilt-stop': getTiltSteps('flat'),
  'tilt-forward': getTiltSteps('topEdgeDown'),
  'tilt-backward': getTiltSteps('bottomEdgeDown'),
  'tilt-left': getTiltSteps('leftEdgeDown'),
  'tilt-right': getTiltSteps('rightEdgeDown'),
  'tilt-no-sensor': [
    run(() => devServices.accelerometer.setAvailable(false)),
    openConnected('Tilt'),
  ],
  'tilt-timeout': [
    ...getTiltSteps('flat'),
    (page) => setReading(page, null),
    waitForText('stopped responding'),
  ],
  'tilt-rotated': [...getTiltSteps('flat'), run(() => devServices.display.setRotation(90))],

  'configuration-default': [openConnected('Configuration')],
  'configuration-duplicate': [tap('Configuration'), fillField('Left', 'w')],
  'configuration-errors': [
    tap('Configuration'),
    fillField('Forward', ''),
    fillField('Backward', ' '),
    fillField('Left', '’'),
    fillField('Right', 'é'),
    fillField('Stop', '🚗'),
  ],
  'configuration-saved': [
    tap('Configuration'),
    tap('FBLRS'),
    (page) => page.getByRole('switch', { name: 'Hold to drive' }).click(),
    tap('Save'),
  ],

  'monitor-disconnected': [tap('Monitor')],
  'monitor-empty': [openConnected('Monitor')],
  'monitor-streaming': [
    openConnected('Monitor'),
    emitData(
      Array.from({ length: 60 }, (_, index) => `distance -> ${120 - index} cm\r\n`).join(''),
    ),
  ],
  'monitor-scrolled': [
    openConnected('Monitor'),
    emitData(`${'battery 7.4 V, '.repeat(20)}\n`.repeat(30)),
    (page) => page.getByTestId('reply-list').evaluate((list) => list.scrollBy(0, 100)),
  ],
  'monitor-unreadable': [openConnected('Monitor'), emitData('ready\r\n\xf8\x80x\xfe\r\n')],
  'monitor-lost': [...loseLinkWhileMoving, tap('Back'), tap('Monitor')],

  help: [openConnected('Help')],
  'help-end': [
    tap('Help'),
    (page) => page.getByText('Trundle collects nothing').scrollIntoViewIfNeeded(),
  ],
  'not-found': [(page) => openApp(page, '/missing')],
  // A name that is not a string makes the row throw while it renders.
  error: [setDevices([{ ...ROVER, name: 0 as unknown as string }]), tap('Connect')],
};

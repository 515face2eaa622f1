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

const tapButton =
  (label: string): OpenState =>
  (page) =>
    getButton(page, label).click();
const runInPage =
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

const dropLink = runInPage(() => devServices.roverLink.dropConnection());
const refuseConnections = runInPage(() => devServices.roverLink.setRefusing(true));
const delayConnections = runInPage(() => devServices.roverLink.setConnectDelay(9000));
const loseLinkWhileMoving = [openConnected('Remote'), tapButton('Forward'), dropLink];
const connectLongName: OpenState[] = [
  setDevices(MIXED_DEVICES),
  (page) => connectRover(page, LONG_NAME),
  waitForToastToClose,
];

function getTiltSteps(pose: keyof typeof RAW_READINGS): OpenState[] {
  return [openConnected('Tilt'), startTilt, (page) => setReading(page, RAW_READINGS[pose])];
}

function getSpeechSteps(steps: SpeechStep[], expectedText: string): OpenState[] {
  return [
    openConnected('Voice'),
    queueSpeech(steps),
    tapButton('Command'),
    waitForText(expectedText),
  ];
}

export const SCREEN_STATES: Record<string, OpenState[]> = {
  'home-disconnected': [],
  'home-connected-toast': [connectRover],
  'home-connected': [connectRover, waitForToastToClose],
  'home-long-name': connectLongName,
  'home-lost-while-moving': [...loseLinkWhileMoving, tapButton('Back')],
  'home-unsaved': [tapButton('Configuration'), tapButton('FBLRS'), tapButton('Back')],
  'home-ios': [reloadAsIos],

  'picker-list': [setDevices(MIXED_DEVICES), tapButton('Connect')],
  'picker-classroom': [setDevices(createClassroomDevices(50)), tapButton('Connect')],
  'picker-loading': [
    runInPage(() => {
      devServices.bluetooth.getStatus = () => new Promise(() => {});
    }),
    tapButton('Connect'),
  ],
  'picker-empty': [setDevices([]), tapButton('Connect')],
  'picker-bluetooth-off': [
    runInPage(() => devServices.bluetooth.setAdapterStatus('off')),
    tapButton('Connect'),
  ],
  'picker-no-adapter': [
    runInPage(() => devServices.bluetooth.setAdapterStatus('noAdapter')),
    tapButton('Connect'),
  ],
  'picker-denied': [
    runInPage(() => devServices.bluetooth.setPermissionGranted(false)),
    tapButton('Connect'),
  ],
  'picker-list-failed': [
    runInPage(() => devServices.roverLink.setListFailing(true)),
    tapButton('Connect'),
  ],
  'picker-connecting': [delayConnections, tapButton('Connect'), tapButton('HC-05')],
  'picker-connected': [...connectLongName, tapButton('Connected to')],
  'picker-failed': [
    refuseConnections,
    tapButton('Connect'),
    tapButton('HC-05'),
    waitForText('Could not connect'),
  ],
  'picker-low-energy': [setDevices(MIXED_DEVICES), tapButton('Connect'), tapButton('JDY-23')],
  'picker-ios': [reloadAsIos, tapButton('Disconnected')],

  'remote-disconnected': [tapButton('Remote')],
  'remote-idle': [...connectLongName, tapButton('Remote')],
  'remote-left': [openConnected('Remote'), tapButton('Left')],
  'remote-lost': loseLinkWhileMoving,
  'remote-reconnecting': [
    ...loseLinkWhileMoving,
    waitForToastToClose,
    delayConnections,
    tapButton('Reconnect'),
  ],
  'remote-reconnect-failed': [
    ...loseLinkWhileMoving,
    refuseConnections,
    tapButton('Reconnect'),
    waitForText('Could not connect'),
  ],

  'voice-disconnected': [tapButton('Voice')],
  'voice-idle': [openConnected('Voice')],
  'voice-asking': [
    runInPage(() => devServices.speech.setPermission('prompting')),
    openConnected('Voice'),
    tapButton('Command'),
  ],
  'voice-denied': [
    runInPage(() => devServices.speech.setPermission('denied')),
    openConnected('Voice'),
    tapButton('Command'),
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
    runInPage(() => devServices.speech.setAvailable(false)),
    openConnected('Voice'),
  ],

  'tilt-disconnected': [tapButton('Tilt')],
  'tilt-off': [openConnected('Tilt')],
  'tilt-awaiting-neutral': [
    openConnected('Tilt'),
    (page) => setReading(page, RAW_READINGS.bottomEdgeDown),
    tapButton('Start tilt'),
  ],
  'tilt-stop': getTiltSteps('flat'),
  'tilt-forward': getTiltSteps('topEdgeDown'),
  'tilt-backward': getTiltSteps('bottomEdgeDown'),
  'tilt-left': getTiltSteps('leftEdgeDown'),
  'tilt-right': getTiltSteps('rightEdgeDown'),
  'tilt-no-sensor': [
    runInPage(() => devServices.accelerometer.setAvailable(false)),
    openConnected('Tilt'),
  ],
  'tilt-timeout': [
    ...getTiltSteps('flat'),
    (page) => setReading(page, null),
    waitForText('stopped responding'),
  ],
  'tilt-rotated': [...getTiltSteps('flat'), runInPage(() => devServices.display.setRotation(90))],

  'configuration-default': [openConnected('Configuration')],
  'configuration-duplicate': [tapButton('Configuration'), fillField('Left', 'w')],
  'configuration-errors': [
    tapButton('Configuration'),
    fillField('Forward', ''),
    fillField('Backward', ' '),
    fillField('Left', '’'),
    fillField('Right', 'é'),
    fillField('Stop', '🚗'),
  ],
  'configuration-saved': [
    tapButton('Configuration'),
    tapButton('FBLRS'),
    (page) => page.getByRole('switch', { name: 'Hold to drive' }).click(),
    tapButton('Save'),
  ],

  'monitor-disconnected': [tapButton('Monitor')],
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
  'monitor-lost': [...loseLinkWhileMoving, tapButton('Back'), tapButton('Monitor')],

  help: [openConnected('Help')],
  'help-end': [
    tapButton('Help'),
    (page) => page.getByText('Trundle collects nothing').scrollIntoViewIfNeeded(),
  ],
  'not-found': [(page) => openApp(page, '/missing')],
  // A name that is not a string makes the row throw while it renders.
  error: [setDevices([{ ...ROVER, name: 0 as unknown as string }]), tapButton('Connect')],
};

import { DeviceEventEmitter } from 'react-native';

import { emitAppStateEvent, getAppStateListenerCount, resetAppState } from '@test/support/appState';
import {
  completeConnect,
  emitAclDisconnect,
  emitAdapterOff,
  emitSocketError,
  failConnect,
  nativeModule,
  nativeState,
  receiveText,
  resetNativeModule,
} from '@test/support/bluetoothNativeModule';

import { createNativeRoverLink } from './roverLink';

const ADDRESS_A = '98:D3:31:F5:2A:7C';
const ADDRESS_B = '00:21:13:01:9B:E4';
const advanceTime = jest.advanceTimersByTimeAsync;

let link;
let onLoss;
let onData;

beforeEach(() => {
  resetNativeModule();
  resetAppState();
  link = createNativeRoverLink();
  onLoss = jest.fn();
  onData = jest.fn();
  link.onDisconnect(onLoss);
  link.onData(onData);
});

afterEach(() => link.disconnect());

/** Resolves to "connected" or to the error's message. */
function startConnect(address: string) {
  return link.connect(address, 10_000).then(
    () => 'connected',
    (error) => error.message,
  );
}

async function openLink(address: string) {
  const result = startConnect(address);
  completeConnect(address);
  expect(await result).toBe('connected');
}

function getOpenAddresses() {
  return [...nativeState.sockets.keys()];
}

describe('listBonded', () => {
  test('maps a name that equals the address to null', async () => {
    nativeState.bondedDevices = [{ address: ADDRESS_A, name: ADDRESS_A, type: 'CLASSIC' }];

    expect(await link.listBonded()).toEqual([
      { address: ADDRESS_A, name: null, bonded: true, isLowEnergyOnly: false },
    ]);
  });

  test.each([
    ['LOW_ENERGY', true],
    ['DUAL', false],
    ['UNKNOWN', false],
  ])('type %s gives isLowEnergyOnly %s', async (type, isLowEnergyOnly) => {
    nativeState.bondedDevices = [{ address: ADDRESS_A, name: 'HC-05', type }];

    expect(await link.listBonded()).toMatchObject([{ name: 'HC-05', isLowEnergyOnly }]);
  });
});

describe('connect', () => {
  test('passes an empty delimiter and keeps the secure default', async () => {
    await openLink(ADDRESS_A);

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(ADDRESS_A, { delimiter: '' });
  });

  test('rejects on a native failure', async () => {
    const result = startConnect(ADDRESS_A);

    failConnect(ADDRESS_A);

    expect(await result).toBe('EUNSPECIFIED');
  });

  test('rejects after the timeout', async () => {
    const result = startConnect(ADDRESS_A);

    await advanceTime(10_000);

    expect(await result).toBe(`Connect to ${ADDRESS_A} timed out after 10000 ms`);
  });

  test('rejects when the socket closes directly after opening', async () => {
    const result = startConnect(ADDRESS_A);

    completeConnect(ADDRESS_A);
    emitSocketError(ADDRESS_A);

    expect(await result).toBe(`Socket to ${ADDRESS_A} closed directly after connecting`);
  });

  test.each([
    ['a timeout', () => advanceTime(10_000)],
    ['a cancellation', () => link.disconnect()],
    ['a selection of another device', () => void startConnect(ADDRESS_B)],
  ])('closes a socket that opens after %s', async (_name, abandonAttempt) => {
    void startConnect(ADDRESS_A);
    await abandonAttempt();

    completeConnect(ADDRESS_A);
    await advanceTime(0);

    expect(getOpenAddresses()).toEqual([]);
  });

  test('a retry adopts the native connect that is still pending', async () => {
    void startConnect(ADDRESS_A);
    await advanceTime(10_000);

    await openLink(ADDRESS_A);

    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(1);
  });

  test('a late failure for one device leaves the attempt for another running', async () => {
    void startConnect(ADDRESS_A);
    const result = startConnect(ADDRESS_B);

    failConnect(ADDRESS_A);
    await advanceTime(0);
    completeConnect(ADDRESS_B);

    expect(await result).toBe('connected');
  });

  test('closes the previous link', async () => {
    await openLink(ADDRESS_A);

    await openLink(ADDRESS_B);

    expect(getOpenAddresses()).toEqual([ADDRESS_B]);
  });

  test('the timeout does not end a link that opened in time', async () => {
    await openLink(ADDRESS_A);

    await advanceTime(20_000);

    expect(getOpenAddresses()).toEqual([ADDRESS_A]);
  });
});

describe('write', () => {
  test('passes one ASCII byte to the native module synchronously', async () => {
    await openLink(ADDRESS_A);

    void link.write('w');

    expect(nativeState.writes).toEqual([{ address: ADDRESS_A, bytes: [0x77] }]);
  });

  test('rejects without a link', async () => {
    await expect(link.write('w')).rejects.toThrow('no link is open');
  });

  test('rejects when the native write does', async () => {
    await openLink(ADDRESS_A);
    nativeState.sockets.clear();

    await expect(link.write('w')).rejects.toThrow('NOT_CURRENTLY_CONNECTED');
  });
});

describe('link loss', () => {
  beforeEach(() => openLink(ADDRESS_A));

  test.each([
    ['the socket event', () => emitSocketError(ADDRESS_A)],
    ['the system broadcast', () => emitAclDisconnect(ADDRESS_A)],
    ['the adapter switching off', emitAdapterOff],
  ])('%s is reported synchronously', (_name, emitEvent) => {
    emitEvent();

    expect(onLoss).toHaveBeenCalledTimes(1);
  });

  test('several events for one loss give one report', async () => {
    emitSocketError(ADDRESS_A);
    emitAclDisconnect(ADDRESS_A);
    emitAdapterOff();
    await advanceTime(1000);

    expect(onLoss).toHaveBeenCalledTimes(1);
  });

  test('late events for the previous device are ignored', async () => {
    await openLink(ADDRESS_B);

    emitSocketError(ADDRESS_A);
    emitAclDisconnect(ADDRESS_A);

    expect(onLoss).not.toHaveBeenCalled();
  });

  test('a loss whose broadcast was dropped in the background is found on resume', async () => {
    emitAppStateEvent('change', 'background');
    nativeState.isEnabled = false;

    emitAppStateEvent('change', 'active');
    await advanceTime(0);

    expect(onLoss).toHaveBeenCalledTimes(1);
  });

  test('a resume with a live socket reports nothing', async () => {
    emitAppStateEvent('change', 'background');
    emitAppStateEvent('change', 'active');
    await advanceTime(1000);

    expect(onLoss).not.toHaveBeenCalled();
  });

  test('a failed read is a loss', async () => {
    nativeState.sockets.clear();

    await advanceTime(100);

    expect(onLoss).toHaveBeenCalledTimes(1);
  });

  test('disconnect is not a loss', async () => {
    await link.disconnect();
    emitAclDisconnect(ADDRESS_A);

    expect(onLoss).not.toHaveBeenCalled();
  });

  test('disconnect resolves although the native call rejects', async () => {
    nativeState.isEnabled = false;

    await expect(link.disconnect()).resolves.toBeUndefined();
  });

  test('disconnect leaves no timer or listener', async () => {
    await link.disconnect();

    expect([
      jest.getTimerCount(),
      getAppStateListenerCount(),
      DeviceEventEmitter.listenerCount('DEVICE_DISCONNECTED'),
      DeviceEventEmitter.listenerCount(`DEVICE_DISCONNECTED@${ADDRESS_A}`),
    ]).toEqual([0, 0, 0, 0]);
  });
});

describe('incoming data', () => {
  beforeEach(() => openLink(ADDRESS_A));

  test('the receive buffer is drained and reported', async () => {
    receiveText(ADDRESS_A, 'ready\r\n');

    await advanceTime(500);

    expect(onData.mock.calls).toEqual([['ready\r\n']]);
  });

  test('text that accumulated in the background is cleared, not read', async () => {
    emitAppStateEvent('change', 'background');
    receiveText(ADDRESS_A, 'stale');
    emitAppStateEvent('change', 'active');
    await advanceTime(100);

    receiveText(ADDRESS_A, 'fresh');
    await advanceTime(100);

    expect(onData.mock.calls).toEqual([['fresh']]);
  });

  test('the read listener, which can crash the app, is never registered', () => {
    expect(nativeModule.addListener.mock.calls).toEqual([['DEVICE_DISCONNECTED']]);
  });
});

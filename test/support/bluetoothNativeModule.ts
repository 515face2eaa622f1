/**
 * A model of RNBluetoothClassicModule.java in react-native-bluetooth-classic 1.73.0-rc.17. Import
 * this file before the library, whose real JavaScript then runs on top of it.
 */
import { DeviceEventEmitter, NativeModules } from 'react-native';

interface PendingConnect {
  resolve: (device: { address: string }) => void;
  reject: (error: Error) => void;
}

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function createInitialState() {
  return {
    hasAdapter: true,
    isEnabled: true,
    bondedDevices: [] as object[],
    pendingConnects: new Map<string, PendingConnect>(),
    /** The receive buffer of each open socket. */
    sockets: new Map<string, string>(),
    writes: [] as { address: string; bytes: number[] }[],
  };
}

export const nativeState = createInitialState();

function assertEnabled() {
  if (!nativeState.isEnabled) throw createNativeError('BLUETOOTH_NOT_ENABLED');
}

function assertConnected(address: string) {
  assertEnabled();
  if (!nativeState.sockets.has(address)) throw createNativeError('NOT_CURRENTLY_CONNECTED');
}

export const nativeModule = {
  addListener: jest.fn(),
  removeListener: jest.fn(),
  isBluetoothAvailable: async () => nativeState.hasAdapter,
  isBluetoothEnabled: async () => nativeState.isEnabled,
  requestBluetoothEnabled: jest.fn(),

  async getBondedDevices() {
    assertEnabled();
    return nativeState.bondedDevices;
  },

  connectToDevice: jest.fn(async (address: string) => {
    assertEnabled();
    if (nativeState.pendingConnects.has(address)) throw createNativeError('ALREADY_CONNECTING');
    if (nativeState.sockets.has(address)) return { address };
    return new Promise((resolve, reject) => {
      nativeState.pendingConnects.set(address, { resolve, reject });
    });
  }),

  async isDeviceConnected(address: string) {
    assertEnabled();
    return nativeState.sockets.has(address);
  },

  async disconnectFromDevice(address: string) {
    assertConnected(address);
    return nativeState.sockets.delete(address);
  },

  async writeToDevice(address: string, base64: string) {
    assertConnected(address);
    nativeState.writes.push({ address, bytes: [...Buffer.from(base64, 'base64')] });
    return true;
  },

  async readFromDevice(address: string) {
    assertConnected(address);
    const text = nativeState.sockets.get(address);
    nativeState.sockets.set(address, '');
    return text;
  },

  async clearFromDevice(address: string) {
    assertConnected(address);
    nativeState.sockets.set(address, '');
    return true;
  },
};

NativeModules.RNBluetoothClassic = nativeModule;

export function resetNativeModule() {
  Object.assign(nativeState, createInitialState());
  jest.clearAllMocks();
}

export function completeConnect(address: string) {
  nativeState.sockets.set(address, '');
  nativeState.pendingConnects.get(address)?.resolve({ address });
  nativeState.pendingConnects.delete(address);
}

export function failConnect(address: string) {
  nativeState.pendingConnects.get(address)?.reject(createNativeError('EUNSPECIFIED'));
  nativeState.pendingConnects.delete(address);
}

export function receiveText(address: string, text: string) {
  nativeState.sockets.set(address, nativeState.sockets.get(address) + text);
}

export function emitSocketError(address: string) {
  nativeState.sockets.delete(address);
  DeviceEventEmitter.emit(`DEVICE_DISCONNECTED@${address}`, { error: null });
}

export function emitAclDisconnect(address: string) {
  nativeState.sockets.delete(address);
  DeviceEventEmitter.emit('DEVICE_DISCONNECTED', { device: { address } });
}

export function emitAdapterOff() {
  nativeState.isEnabled = false;
  DeviceEventEmitter.emit('BLUETOOTH_DISABLED', { enabled: false });
}

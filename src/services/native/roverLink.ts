import RNBluetoothClassic, { type BluetoothDevice } from 'react-native-bluetooth-classic';

import { createEmitter, type Unsubscribe } from '@/lib/createEmitter';
import type { PairedDevice } from '@/lib/devices';

import type { RoverLink } from '../RoverLink';
import { closeSocket, openSocket } from './bluetoothSocket';
import { pollSocketData } from './pollSocketData';
import { watchSocketLoss } from './watchSocketLoss';

interface Attempt {
  address: string;
  timer: ReturnType<typeof setTimeout>;
  resolve: () => void;
  reject: (error: unknown) => void;
}

interface OpenLink {
  address: string;
  subscriptions: Unsubscribe[];
}

function toPairedDevice({ address, name, type }: BluetoothDevice): PairedDevice {
  return {
    address,
    // The library substitutes the address for a missing name.
    name: name === address ? null : name,
    bonded: true,
    isLowEnergyOnly: type === 'LOW_ENERGY',
  };
}

export function createNativeRoverLink(): RoverLink {
  const lossEmitter = createEmitter();
  const dataEmitter = createEmitter<string>();
  /** Addresses with a native connect in progress. It outlives a timed-out or cancelled attempt. */
  const openingAddresses = new Set<string>();
  let attempt: Attempt | null = null;
  let openLink: OpenLink | null = null;

  function takeAttempt(): Attempt | null {
    const takenAttempt = attempt;
    attempt = null;
    clearTimeout(takenAttempt?.timer);
    return takenAttempt;
  }

  function startLink(address: string): void {
    const link: OpenLink = { address, subscriptions: [] };

    function reportData(text: string): void {
      if (openLink === link) dataEmitter.emit(text);
    }

    function reportLoss(): void {
      if (openLink !== link) return;
      void disconnect();
      lossEmitter.emit();
    }

    // A loss between openSocket's check and these subscriptions makes the first poll fail.
    link.subscriptions = [
      watchSocketLoss(address, reportLoss),
      pollSocketData(address, reportData, reportLoss),
    ];
    openLink = link;
  }

  /** Settles whichever attempt needs `address` when the native connect completes. */
  async function runNativeConnect(address: string): Promise<void> {
    openingAddresses.add(address);
    try {
      await openSocket(address);
      if (attempt?.address === address) {
        startLink(address);
        takeAttempt()?.resolve();
      } else {
        // An abandoned socket would keep the rover's module from accepting another connection.
        void closeSocket(address);
      }
    } catch (error) {
      if (attempt?.address === address) takeAttempt()?.reject(error);
    } finally {
      openingAddresses.delete(address);
    }
  }

  function connect(address: string, timeoutMs: number): Promise<void> {
    void disconnect();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        takeAttempt()?.reject(new Error(`Connect to ${address} timed out after ${timeoutMs} ms`));
      }, timeoutMs);
      attempt = { address, timer, resolve, reject };
      // The library rejects a second connect to an address that is still opening.
      if (!openingAddresses.has(address)) void runNativeConnect(address);
    });
  }

  async function disconnect(): Promise<void> {
    takeAttempt()?.reject(new Error('Connection attempt was cancelled'));
    if (!openLink) return;

    const { address, subscriptions } = openLink;
    openLink = null;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await closeSocket(address);
  }

  async function write(char: string): Promise<void> {
    if (!openLink) throw new Error(`Cannot write "${char}": no link is open`);
    await RNBluetoothClassic.writeToDevice(openLink.address, char, 'ascii');
  }

  async function listBonded(): Promise<PairedDevice[]> {
    return (await RNBluetoothClassic.getBondedDevices()).map(toPairedDevice);
  }

  return {
    listBonded,
    connect,
    write,
    disconnect,
    onDisconnect: lossEmitter.subscribe,
    onData: dataEmitter.subscribe,
  };
}

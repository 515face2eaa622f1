/** Socket calls of react-native-bluetooth-classic, with the library's gaps closed. */
import RNBluetoothClassic from 'react-native-bluetooth-classic';

/** Has no timeout and cannot be cancelled. */
export async function openSocket(address: string): Promise<void> {
  // An empty delimiter makes each read return the whole receive buffer.
  await RNBluetoothClassic.connectToDevice(address, { delimiter: '' });
  if (!(await isSocketOpen(address))) {
    throw new Error(`Socket to ${address} closed directly after connecting`);
  }
}

export async function isSocketOpen(address: string): Promise<boolean> {
  try {
    return await RNBluetoothClassic.isDeviceConnected(address);
  } catch {
    // The library rejects when the adapter is off.
    return false;
  }
}

export async function closeSocket(address: string): Promise<void> {
  try {
    await RNBluetoothClassic.disconnectFromDevice(address);
  } catch {
    // The library rejects when the socket is already closed or the adapter is off.
  }
}

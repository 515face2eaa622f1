export interface PairedDevice {
  address: string;
  name: string | null;
  bonded: boolean;
  /** A Low Energy device has no serial port profile, so no connection to it can succeed. */
  isLowEnergyOnly?: boolean;
}

export function getDeviceName(device: PairedDevice): string {
  return device.name?.trim() || 'Unnamed device';
}

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Sorts by name, then address. The device at `firstAddress` precedes all others. */
export function sortDevices(
  devices: readonly PairedDevice[],
  firstAddress: string | undefined,
): PairedDevice[] {
  return [...devices].sort(
    (first, second) =>
      Number(second.address === firstAddress) - Number(first.address === firstAddress) ||
      nameCollator.compare(getDeviceName(first), getDeviceName(second)) ||
      Number(first.address > second.address) - Number(first.address < second.address),
  );
}

import { createEmitter } from '@/lib/createEmitter';
import type { Bluetooth, BluetoothStatus } from '@/services/Bluetooth';

type AdapterStatus = Exclude<BluetoothStatus, 'permissionDenied'>;

export class FakeBluetooth implements Bluetooth {
  permissionRequestCount = 0;
  private adapterStatus: AdapterStatus = 'ready';
  private isPermissionGranted = true;
  private readonly adapterEmitter = createEmitter();

  readonly onAdapterStateChange = this.adapterEmitter.subscribe;

  isSupported(): boolean {
    return this.adapterStatus !== 'unsupported';
  }

  async getStatus(): Promise<BluetoothStatus> {
    const hasAdapter = this.adapterStatus === 'ready' || this.adapterStatus === 'off';
    return hasAdapter && !this.isPermissionGranted ? 'permissionDenied' : this.adapterStatus;
  }

  async requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
  }

  async requestEnable(): Promise<void> {
    this.setAdapterStatus('ready');
  }

  setPermissionGranted(isGranted: boolean): void {
    this.isPermissionGranted = isGranted;
  }

  setAdapterStatus(adapterStatus: AdapterStatus): void {
    this.adapterStatus = adapterStatus;
    this.adapterEmitter.emit();
  }
}

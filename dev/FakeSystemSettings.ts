import type { SystemSettings } from '@/services/SystemSettings';

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: ('app' | 'bluetooth')[] = [];

  async openAppSettings(): Promise<void> {
    this.openedPages.push('app');
  }

  async openBluetoothSettings(): Promise<void> {
    this.openedPages.push('bluetooth');
  }
}

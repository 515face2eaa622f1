import type { Services } from '@/services/Services';

import { createButtonsStore, type ButtonsStore } from './buttons';
import { createConnectionStore, type ConnectionStore } from './connection';
import { createDevicePickerStore, type DevicePickerStore } from './devicePicker';
import { createDriveStore, type DriveStore } from './drive';
import { createMonitorStore, type MonitorStore } from './monitor';
import { createPendingStopsStore, type PendingStopsStore } from './pendingStops';
import { createSettingsStore, type SettingsStore } from './settings';
import { createSettingsFormStore, type SettingsFormStore } from './settingsForm';
import { createSystemActions, type SystemActions } from './systemActions';
import { createTiltStore, type TiltStore } from './tilt';
import { createToastStore, type ToastStore } from './toast';
import { createVoiceStore, type VoiceStore } from './voice';

export interface Stores {
  buttons: ButtonsStore;
  connection: ConnectionStore;
  devicePicker: DevicePickerStore;
  drive: DriveStore;
  monitor: MonitorStore;
  pendingStops: PendingStopsStore;
  settings: SettingsStore;
  settingsForm: SettingsFormStore;
  systemActions: SystemActions;
  tilt: TiltStore;
  toast: ToastStore;
  voice: VoiceStore;
}

/** One call is one cold start. Call it outside React: the socket outlives a recreated activity. */
export function createStores(services: Services): Stores {
  const toast = createToastStore();
  const settings = createSettingsStore();
  const connection = createConnectionStore(services, toast);
  const drive = createDriveStore(services, connection, settings);

  return {
    buttons: createButtonsStore(services, drive, settings),
    connection,
    devicePicker: createDevicePickerStore(services, connection),
    drive,
    monitor: createMonitorStore(services, connection),
    pendingStops: createPendingStopsStore(connection, drive, settings),
    settings,
    settingsForm: createSettingsFormStore(settings, toast),
    systemActions: createSystemActions(services, toast),
    tilt: createTiltStore(services, drive),
    toast,
    voice: createVoiceStore(services, drive),
  };
}

import type { Services } from '@/services/Services';

import type { ToastStore } from './toast';

/** Actions on the phone that have no state of their own. */
export interface SystemActions {
  openAppSettings: () => void;
  openBluetoothSettings: () => void;
  setKeepAwake: (isKeptAwake: boolean) => void;
}

export function createSystemActions(
  { display, systemSettings }: Services,
  toast: ToastStore,
): SystemActions {
  function showSettingsError(): void {
    toast.getState().showToast('Open your phone’s Settings app instead', 'error');
  }

  return {
    openAppSettings: () => void systemSettings.openAppSettings().catch(showSettingsError),
    openBluetoothSettings: () =>
      void systemSettings.openBluetoothSettings().catch(showSettingsError),
    setKeepAwake: (isKeptAwake) => display.setKeepAwake(isKeptAwake),
  };
}

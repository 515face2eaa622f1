/** Each method rejects when the phone cannot open that settings page. */
export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
}

import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const UP_TO_ANDROID_11 = { 'android:maxSdkVersion': '30' };

/**
 * with-rn-bluetooth-classic declares these permissions on every API level. Coarse location is not
 * among them: Android requires it beside fine location only from API 31.
 */
const ATTRIBUTES_BY_PERMISSION: Record<string, Record<string, string>> = {
  'android.permission.BLUETOOTH': UP_TO_ANDROID_11,
  'android.permission.BLUETOOTH_ADMIN': UP_TO_ANDROID_11,
  // "replace" keeps the manifest merger from using the library's entry, which has no limit.
  'android.permission.ACCESS_FINE_LOCATION': { ...UP_TO_ANDROID_11, 'tools:node': 'replace' },
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
};

/** Limits the Bluetooth permissions to the Android versions and the purpose that need them. */
const withBluetoothPermissionLimits: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest['uses-permission'] ?? []) {
      Object.assign(attributes, ATTRIBUTES_BY_PERMISSION[attributes['android:name']]);
    }
    return manifestConfig;
  });

export default withBluetoothPermissionLimits;

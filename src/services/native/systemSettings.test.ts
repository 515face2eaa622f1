import { Linking } from 'react-native';

import { intentLauncherModule } from '@test/support/expoNativeModules';

import { createNativeSystemSettings } from './systemSettings';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: require('../../../app.json').expo },
}));

const systemSettings = createNativeSystemSettings();

beforeEach(() => jest.resetAllMocks());

test('opens the details page of this package', async () => {
  await systemSettings.openAppSettings();

  expect(intentLauncherModule.startActivity).toHaveBeenCalledWith(
    'android.settings.APPLICATION_DETAILS_SETTINGS',
    { data: 'package:app.trundle.rover' },
  );
});

test('falls back to Linking when the intent fails', async () => {
  intentLauncherModule.startActivity.mockRejectedValue(new Error('No activity found'));

  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a double tap opens Bluetooth settings once', async () => {
  await Promise.all([
    systemSettings.openBluetoothSettings(),
    systemSettings.openBluetoothSettings(),
  ]);

  expect(intentLauncherModule.startActivity.mock.calls).toEqual([
    ['android.settings.BLUETOOTH_SETTINGS', {}],
  ]);
});

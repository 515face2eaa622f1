import { hapticsModule } from '@test/support/expoNativeModules';

import { createNativeHaptics } from './haptics';

test('plays a medium impact', () => {
  createNativeHaptics().playPulse();

  expect(hapticsModule.impactAsync).toHaveBeenCalledWith('medium');
});

import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { PRESSED_SCALE } from '@/theme/metrics';

const PRESS_DURATION_MS = 80;

export interface PressScale {
  pressStyle: AnimatedStyle<ViewStyle>;
  setPressed: (isPressed: boolean) => void;
}

/** Press feedback that runs on the UI thread and causes no render. */
export function usePressScale(): PressScale {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function setPressed(isPressed: boolean): void {
    scale.set(withTiming(isPressed ? PRESSED_SCALE : 1, { duration: PRESS_DURATION_MS }));
  }

  return { pressStyle, setPressed };
}

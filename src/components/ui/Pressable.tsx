import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressScale } from '@/hooks/usePressScale';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const MIN_TARGET_STYLE = { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE };

interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control that acts when the finger lifts. See TouchButton for the others. */
export function Pressable({ role = 'button', style, ...props }: PressableProps): ReactNode {
  const { pressStyle, setPressed } = usePressScale();
  return (
    <AnimatedPressable
      role={role}
      style={[MIN_TARGET_STYLE, style, pressStyle]}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    />
  );
}

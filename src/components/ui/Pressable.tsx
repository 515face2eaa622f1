import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE, PRESSED_SCALE } from '@/theme/metrics';

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control that acts when the finger lifts; see TouchButton for the others. Its
 * scale is not animated, because an animated view per control slows the mount of each screen.
 */
export function Pressable({ role = 'button', style, ...props }: PressableProps): ReactNode {
  return (
    <NativePressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
});

import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useStores, useTilt } from '@/hooks/useStores';
import { READING_INTERVAL_MS } from '@/services/Accelerometer';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { DOT_RADIUS, getDotCenter } from './dialGeometry';

/** Moves between readings on the UI thread, without a render. */
export function TiltDot({ dpPerUnit }: { dpPerUnit: number }): ReactNode {
  const styles = useStyles();
  const { tilt } = useStores();
  const isEnabled = useTilt((state) => state.enabled);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(
    () =>
      tilt.subscribe((angles) => {
        const center = getDotCenter(angles);
        const timing = { duration: READING_INTERVAL_MS, easing: Easing.linear };
        x.set(withTiming(center.x, timing));
        y.set(withTiming(center.y, timing));
      }),
    [tilt, x, y],
  );

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() * dpPerUnit }, { translateY: y.get() * dpPerUnit }],
  }));
  const diameter = 2 * DOT_RADIUS * dpPerUnit;

  return (
    <Animated.View
      style={[
        styles.frame,
        isEnabled && styles.halo,
        { width: diameter, height: diameter },
        positionStyle,
      ]}
    >
      <View style={[styles.dot, isEnabled && styles.activeDot]} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  halo: { backgroundColor: colors.accentTint },
  dot: {
    width: '72%',
    height: '72%',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textDisabled,
  },
  activeDot: { borderColor: colors.onFill, backgroundColor: colors.accentFill },
}));

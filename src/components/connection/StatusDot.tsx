import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useConnection } from '@/hooks/useStores';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

const PULSE_MIN_OPACITY = 0.3;
const PULSE_DURATION_MS = 500;

export function StatusDot(): ReactNode {
  const styles = useStyles();
  const state = useConnection((connection) => connection.state);
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (state !== 'connecting') return;
    const fadeOut = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, -1, true));
    return () => opacity.set(1);
  }, [opacity, state]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, styles[state], pulseStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
  disconnected: { backgroundColor: colors.textDisabled },
  connecting: { backgroundColor: colors.accentText },
  connected: { backgroundColor: colors.success },
}));

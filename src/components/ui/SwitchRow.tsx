import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Pressable } from './Pressable';
import { Text } from './Text';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A settings row whose whole width is the switch's touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  return (
    <Pressable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textDisabled,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onFill,
  },
}));

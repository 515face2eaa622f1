import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useLayout } from '@/hooks/useLayout';
import { useButtons, useStores, useVoice } from '@/hooks/useStores';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { FontScaleLimit, Text } from '../ui/Text';

/** The ring's scale at full input level; at level 0 it is 1. */
const MAX_RING_SCALE = 1.16;
const RING_WIDTH = 10;

/** Follows the input level on the UI thread, without a render. */
function LevelRing({ isListening }: { isListening: boolean }): ReactNode {
  const styles = useStyles();
  const { voice } = useStores();
  const scale = useSharedValue(1);

  useEffect(
    () =>
      voice.subscribe(({ level }) => {
        const levelScale = 1 + level * (MAX_RING_SCALE - 1);
        scale.set(withTiming(levelScale, { duration: TRANSITION_DURATION_MS }));
      }),
    [scale, voice],
  );

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, isListening && styles.activeRing, scaleStyle]}
    />
  );
}

export function CommandButton(): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isConnected = useIsConnected();
  const isGuarded = useButtons((buttons) => buttons.isEntryGuardActive);
  const status = useVoice((voice) => voice.status);
  const toggleListening = useVoice((voice) => voice.toggleListening);
  const isListening = useVoice((voice) => voice.listening);

  const isDisabled = !isConnected || status === 'notAvailable' || status === 'requestingPermission';
  const hasNoMicrophone = status === 'notAvailable' || status === 'permissionDenied';
  const color = isDisabled ? 'textDisabled' : 'onFill';
  const diameter = isCompact ? 100 : 128;

  return (
    <View style={styles.frame}>
      {!isDisabled && <LevelRing isListening={isListening} />}
      <FontScaleLimit>
        <Pressable
          aria-busy={isListening}
          disabled={isDisabled || isGuarded}
          onPress={toggleListening}
          style={[
            styles.button,
            isDisabled && styles.disabled,
            { width: diameter, height: diameter },
          ]}
        >
          <Icon name={hasNoMicrophone ? 'microphoneOff' : 'voice'} size={32} color={color} />
          <Text variant="labelSmall" color={color}>
            Command
          </Text>
        </Pressable>
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { alignSelf: 'center', padding: RING_WIDTH },
  ring: { borderRadius: RADIUS.full, backgroundColor: colors.accentTint },
  activeRing: { backgroundColor: colors.accentTintStrong },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentFill,
  },
  disabled: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, borderWidth: 1 },
}));

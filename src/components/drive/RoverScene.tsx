import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import leftImage from '@assets/images/rover-left.webp';
import rightImage from '@assets/images/rover-right.webp';
import straightImage from '@assets/images/rover-straight.webp';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useIsFirstRender } from '@/hooks/useIsFirstRender';
import { useDrive } from '@/hooks/useStores';
import type { Command } from '@/lib/commands';
import { TRANSITION_DURATION_MS } from '@/theme/metrics';

import { FloorGrid, type ScrollDirection } from '../frame/FloorGrid';
import { ToastArea } from '../frame/ToastArea';
import { CommandChip } from './CommandChip';

const SCROLL_DIRECTIONS: Record<Command, ScrollDirection> = {
  forward: 1,
  backward: -1,
  left: 0,
  right: 0,
  stop: 0,
};

function RoverImage({ source, isVisible }: { source: number; isVisible: boolean }): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.Image
      source={source}
      resizeMode="contain"
      fadeDuration={0}
      style={[styles.image, fadeStyle]}
    />
  );
}

function RoverOnGrid(): ReactNode {
  const command = useDrive((drive) => drive.currentCommand);
  const isConnected = useIsConnected();

  return (
    <>
      <FloorGrid scrollDirection={SCROLL_DIRECTIONS[command]} />
      <View style={styles.chipRow}>{isConnected && <CommandChip command={command} />}</View>
      <View style={styles.rover}>
        <RoverImage source={straightImage} isVisible={command !== 'left' && command !== 'right'} />
        <RoverImage source={leftImage} isVisible={command === 'left'} />
        <RoverImage source={rightImage} isVisible={command === 'right'} />
      </View>
    </>
  );
}

/** Shows the last command that was sent, not measured motion. */
export function RoverScene(): ReactNode {
  const isFirstRender = useIsFirstRender();
  return (
    <View style={styles.scene}>
      {!isFirstRender && <RoverOnGrid />}
      <ToastArea edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, justifyContent: 'center' },
  chipRow: { alignItems: 'center', paddingTop: 4 },
  rover: { flex: 1, maxHeight: 520 },
  image: { position: 'absolute', width: '100%', height: '100%' },
});

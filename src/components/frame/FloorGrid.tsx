import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { useLayout } from '@/hooks/useLayout';
import { useColors } from '@/theme/useTheme';

/** Height of the drawing, whose top edge is the horizon. It is stretched to the view's height. */
const DRAWING_HEIGHT = 300;
/** Distance between converging lines at the bottom edge. */
const COLUMN_WIDTH = 96;
const COLUMNS_PER_SIDE = 32;
const MAJOR_COLUMN_INTERVAL = 4;
/**
 * Each row is this much further from the horizon than the previous one, so scaling the rows by
 * this ratio moves each onto the next. One looping transform then scrolls the floor.
 */
const ROW_RATIO = 1.22;
const ROW_COUNT = 12;
const ROW_DURATION_MS = 220;

const COLUMN_INDICES = Array.from(
  { length: 2 * COLUMNS_PER_SIDE + 1 },
  (_, index) => index - COLUMNS_PER_SIDE,
);

function getColumnsPath(indices: number[]): string {
  return indices.map((index) => `M0 0L${index * COLUMN_WIDTH} ${DRAWING_HEIGHT}`).join('');
}

const MINOR_COLUMNS_PATH = getColumnsPath(COLUMN_INDICES);
const MAJOR_COLUMNS_PATH = getColumnsPath(
  COLUMN_INDICES.filter((index) => index % MAJOR_COLUMN_INTERVAL === 0),
);

const ROW_TOPS = Array.from(
  { length: ROW_COUNT },
  (_, index) => `${100 / ROW_RATIO ** index}%` as const,
);

/** 1 scrolls the floor towards the viewer, -1 away, and 0 holds it. */
export type ScrollDirection = -1 | 0 | 1;

/** The perspective grid under the rover. It is centred on its parent and overflows it. */
export function FloorGrid({ scrollDirection }: { scrollDirection: ScrollDirection }): ReactNode {
  const { background, floorGlow, gridMajor, gridMinor } = useColors();
  const glowId = useId();
  const { isLandscape, width: windowWidth } = useLayout();
  // In landscape the parent is on the left, and the grid reaches the window's right edge.
  const width = isLandscape ? 1.7 * windowWidth : windowWidth;
  const rowOffset = useSharedValue(0);

  useEffect(() => {
    if (scrollDirection === 0) return;
    const timing = { duration: ROW_DURATION_MS, easing: Easing.linear };
    rowOffset.set(0);
    rowOffset.set(withRepeat(withTiming(scrollDirection, timing), -1));
    return () => cancelAnimation(rowOffset);
  }, [rowOffset, scrollDirection]);

  const rowsStyle = useAnimatedStyle(() => {
    const rowFraction = rowOffset.get() - Math.floor(rowOffset.get());
    return { transform: [{ scaleY: ROW_RATIO ** rowFraction }] };
  });

  const viewBox = `${-width / 2} 0 ${width} ${DRAWING_HEIGHT}`;
  const clearBackground = `${background}00`;

  return (
    <View style={[styles.grid, { width, marginLeft: -width / 2 }]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={floorGlow} />
            <Stop offset={1} stopColor={floorGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse
          cy={DRAWING_HEIGHT / 2}
          rx={DRAWING_HEIGHT}
          ry={DRAWING_HEIGHT / 2}
          fill={`url(#${glowId})`}
        />
        <Path d={MINOR_COLUMNS_PATH} stroke={gridMinor} />
        <Path d={MAJOR_COLUMNS_PATH} stroke={gridMajor} strokeOpacity={0.6} />
      </Svg>
      <Animated.View testID="floor-rows" style={[StyleSheet.absoluteFill, styles.rows, rowsStyle]}>
        {ROW_TOPS.map((top) => (
          <View key={top} style={[styles.row, { top, backgroundColor: gridMinor }]} />
        ))}
      </Animated.View>
      <LinearGradient
        colors={[background, background, clearBackground, clearBackground, background]}
        locations={[0, 0.08, 0.42, 0.72, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: 0,
    left: '50%',
    height: '135%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rows: { transformOrigin: 'top' },
  row: { position: 'absolute', left: 0, right: 0, height: 1 },
});

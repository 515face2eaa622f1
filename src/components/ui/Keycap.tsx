import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Text } from './Text';

export function Keycap({ char }: { char: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.keycap}>
      <Text variant="mono">{char}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keycap: {
    ...getSurfaceStyle(colors, 6),
    backgroundColor: colors.surfaceRaised,
    alignItems: 'center',
    minWidth: 24,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
  },
}));

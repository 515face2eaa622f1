import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** The root of every screen: the background, the safe-area insets and the margins. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const sideMargin = isLandscape ? SPACING.lg : SPACING.md;

  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.md,
    paddingLeft: insets.left + sideMargin,
    paddingRight: insets.right + sideMargin,
  };
  return (
    <View testID="screen" style={[styles.screen, padding]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, gap: SPACING.sm, overflow: 'hidden', backgroundColor: colors.background },
}));

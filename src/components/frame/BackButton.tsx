import type { ReactNode } from 'react';

import { getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable aria-label="Back" onPress={onPress} style={styles.button}>
      <Icon name="chevronLeft" size={22} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { ...getSurfaceStyle(colors), alignItems: 'center', justifyContent: 'center' },
}));

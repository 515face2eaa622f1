import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
}

export function Card({ title, icon, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title && (
        <View style={styles.titleRow}>
          {icon && <Icon name={icon} size={20} color="accentText" />}
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getSurfaceStyle(colors, RADIUS.lg), padding: SPACING.lg, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));

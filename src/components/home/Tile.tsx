import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getAccentStyle, getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface TileProps {
  href: Href;
  icon: IconName;
  label: string;
  size: 'large' | 'small';
  description?: string;
  warning?: string;
  isHighlighted?: boolean;
}

export function Tile({
  href,
  icon,
  label,
  size,
  description,
  warning,
  isHighlighted,
}: TileProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { openScreen } = useNavigate();

  return (
    <Pressable
      onPress={() => openScreen(href)}
      style={[styles.tile, isLargeText ? styles.row : styles.cell, isHighlighted && styles.accent]}
    >
      <Icon name={icon} size={size === 'large' ? 30 : 20} color="accentText" />
      <View style={isLargeText ? styles.rowTexts : styles.cellTexts}>
        <Text variant={size === 'large' ? 'heading' : 'labelSmall'}>{label}</Text>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {warning && (
          <Text variant="captionStrong" color="warningText">
            {warning}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { ...getSurfaceStyle(colors, RADIUS.lg), alignItems: 'center' },
  accent: getAccentStyle(colors),
  cell: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 76,
    paddingVertical: SPACING.xs,
  },
  cellTexts: { alignItems: 'center', gap: 2 },
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  rowTexts: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMMAND_LABELS, isMovement, type Command } from '@/lib/commands';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getAccentStyle, getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { FontScaleLimit, Text } from '../ui/Text';

export function CommandChip({ command }: { command: Command }): ReactNode {
  const styles = useStyles();
  const color = isMovement(command) ? 'accentText' : 'textMuted';

  return (
    <FontScaleLimit>
      <View
        accessible
        role="img"
        aria-label={`Current command: ${COMMAND_LABELS[command]}`}
        style={[styles.chip, isMovement(command) && styles.movingChip]}
      >
        {isMovement(command) && <Icon name={command} size={14} color={color} />}
        <Text variant="mono" color={color} style={styles.label}>
          {isMovement(command) ? command : 'stopped'}
        </Text>
      </View>
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    ...getSurfaceStyle(colors, RADIUS.sm),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 30,
    paddingHorizontal: SPACING.md,
  },
  movingChip: getAccentStyle(colors),
  label: { textTransform: 'uppercase' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMMAND_LABELS, COMMANDS } from '@/lib/commands';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Text } from '../ui/Text';

export function CommandWords(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {COMMANDS.map((command) => (
        <View key={command} style={styles.chip}>
          <Text variant="caption" color="textMuted">
            {COMMAND_LABELS[command]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  chip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));

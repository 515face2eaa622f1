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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    gap: SPACING.xs,
  },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));

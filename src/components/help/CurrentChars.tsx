import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/hooks/useStores';
import { COMMAND_LABELS, COMMANDS } from '@/lib/commands';
import { SPACING } from '@/theme/metrics';

import { Keycap } from '../ui/Keycap';
import { Text } from '../ui/Text';

export function CurrentChars(): ReactNode {
  const charMap = useSettings((settings) => settings.charMap);

  return (
    <View style={styles.row}>
      {COMMANDS.map((command) => (
        <View key={command} accessible testID={`current-char-${command}`} style={styles.item}>
          <Text variant="caption" color="textMuted">
            {COMMAND_LABELS[command]}
          </Text>
          <Keycap char={charMap[command]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  item: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
});

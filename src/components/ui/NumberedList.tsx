import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Text } from './Text';

export function NumberedList({ items }: { items: readonly string[] }): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={item} role="listitem" accessible style={styles.item}>
          <Text variant="mono" color="accentText" style={styles.number}>
            {index + 1}
          </Text>
          <Text color="textMuted" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  item: { flexDirection: 'row', gap: SPACING.sm },
  number: { lineHeight: 20 },
  text: { flex: 1 },
});

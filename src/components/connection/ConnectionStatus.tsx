import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useConnection } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { LiveRegion } from '../ui/LiveRegion';
import { Text } from '../ui/Text';
import { getConnectionLabel } from './getConnectionLabel';
import { StatusDot } from './StatusDot';

export function ConnectionStatus({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const label = useConnection(getConnectionLabel);
  return (
    <LiveRegion style={[styles.row, style]}>
      <StatusDot />
      <Text variant="labelSmall" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});

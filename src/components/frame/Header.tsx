import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

import { FontScaleLimit, Text } from '../ui/Text';

export function Header({ children }: { children: ReactNode }): ReactNode {
  return (
    <FontScaleLimit>
      <View style={styles.header}>{children}</View>
    </FontScaleLimit>
  );
}

export function HeaderTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: MIN_TARGET_SIZE,
    zIndex: 1,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
});

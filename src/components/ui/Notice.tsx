import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty or error state that fills its parent. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={28} color="accentText" />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  iconFrame: {
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.accentSurface,
  },
  text: { maxWidth: 420, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
}));

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToast } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { LiveRegion } from '../ui/LiveRegion';
import { FontScaleLimit, Text } from '../ui/Text';

/**
 * Shows the current toast at one edge of its parent. Each screen picks a parent that holds neither
 * STOP nor a drive button.
 */
export function ToastArea({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useToast((state) => state.toast);

  return (
    <LiveRegion style={[styles.area, styles[edge]]}>
      {toast && isFocused && (
        <FontScaleLimit>
          <View role="alert" style={styles.toast}>
            <Icon name={toast.tone} color={toast.tone === 'error' ? 'toastErrorIcon' : 'success'} />
            <Text variant="labelSmall" color="onFill" style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </FontScaleLimit>
      )}
    </LiveRegion>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: SPACING.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    minWidth: 148,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.toastSurface,
    boxShadow: '0 4px 16px #00000033',
  },
  message: { flexShrink: 1 },
}));

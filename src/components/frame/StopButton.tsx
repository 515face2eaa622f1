import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useButtons } from '@/hooks/useStores';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TouchButton } from '../ui/TouchButton';

export function StopButton(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isConnected = useIsConnected();
  const pressHeaderStop = useButtons((buttons) => buttons.pressHeaderStop);

  return (
    <TouchButton
      accessibilityLabel="STOP"
      isDisabled={!isConnected}
      onTouchDown={pressHeaderStop}
      onActivate={pressHeaderStop}
      style={styles.button}
    >
      <LinearGradient
        colors={[colors.dangerFillTop, colors.dangerFillBottom]}
        style={[styles.fill, !isConnected && styles.disabled]}
      >
        <Icon name="emergencyStop" color="onFill" />
        <Text variant="label" color="onFill">
          STOP
        </Text>
      </LinearGradient>
    </TouchButton>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { borderRadius: RADIUS.md, overflow: 'hidden', backgroundColor: colors.surface },
  fill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));

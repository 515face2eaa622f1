import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useConnection, useDevicePicker } from '@/hooks/useStores';
import { getDeviceName, type PairedDevice } from '@/lib/devices';
import type { ConnectionState } from '@/store/connection';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getAccentStyle, getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

export const DEVICE_ROW_MIN_HEIGHT = 64;

const BADGES = {
  connecting: { label: 'Connecting', color: 'accentText' },
  connected: { label: 'Connected', color: 'accentText' },
  lastUsed: { label: 'Last used', color: 'textMuted' },
  lowEnergy: { label: 'Low Energy only', color: 'warningText' },
} satisfies Record<string, { label: string; color: ColorName }>;

type RowStatus = keyof typeof BADGES | null;

function getRowStatus(device: PairedDevice, connection: ConnectionState): RowStatus {
  if (device.isLowEnergyOnly) return 'lowEnergy';
  if (connection.device?.address === device.address) {
    return connection.state === 'connected' ? 'connected' : 'connecting';
  }
  return connection.lastDevice?.address === device.address ? 'lastUsed' : null;
}

export function DeviceRow({ device }: { device: PairedDevice }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isLargeText } = useLayout();
  const { goHome } = useNavigate();
  const status = useConnection((connection) => getRowStatus(device, connection));
  const selectDevice = useDevicePicker((picker) => picker.selectDevice);
  const isCurrent = status === 'connecting' || status === 'connected';

  async function handlePress(): Promise<void> {
    if ((await selectDevice(device)) === 'connected') goHome();
  }

  const badge = status && (
    <Text variant="captionStrong" color={BADGES[status].color}>
      {BADGES[status].label}
    </Text>
  );

  return (
    <Pressable
      aria-busy={status === 'connecting'}
      aria-live="polite"
      onPress={handlePress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      {!isLargeText && (
        <View style={styles.iconFrame}>
          <Icon name="bluetooth" color={status === 'lowEnergy' ? 'textMuted' : 'accentText'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {getDeviceName(device)}
        </Text>
        <Text variant="monoSmall" color="textMuted">
          {device.address}
        </Text>
        {isLargeText && badge}
      </View>
      {!isLargeText && badge}
      {status === 'connecting' && <ActivityIndicator aria-hidden color={colors.accentText} />}
      {status === null && <Icon name="chevronRight" color="textMuted" />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...getSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: DEVICE_ROW_MIN_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  currentRow: getAccentStyle(colors),
  iconFrame: { padding: 10, borderRadius: RADIUS.sm, backgroundColor: colors.surfaceRaised },
  texts: { flex: 1, gap: 2 },
}));

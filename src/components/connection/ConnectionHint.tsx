import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMayStillBeMoving } from '@/hooks/useConnectionStatus';
import { useNavigate } from '@/hooks/useNavigate';
import { useConnection } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { FontScaleLimit, Text } from '../ui/Text';
import { MovingWarning } from './MovingWarning';

/** What to do while no rover is connected. The screen must cancel the attempt when it is left. */
export function ConnectionHint(): ReactNode {
  const { openScreen } = useNavigate();
  const isConnecting = useConnection((connection) => connection.state === 'connecting');
  const canReconnect = useConnection((connection) => connection.canReconnect);
  const hasFailed = useConnection((connection) => connection.lastError === 'connectFailed');
  const reconnect = useConnection((connection) => connection.reconnect);
  const mayStillBeMoving = useMayStillBeMoving();

  async function handleReconnect(): Promise<void> {
    if ((await reconnect()) === 'bluetoothNotReady') openScreen('/devices');
  }

  return (
    <FontScaleLimit>
      <Card style={styles.card}>
        <View style={styles.message}>
          <Icon name={isConnecting ? 'bluetoothSearching' : 'bluetoothOff'} color="textMuted" />
          <View style={styles.texts}>
            <Text variant="labelSmall">
              {isConnecting ? 'Reconnecting…' : 'Not connected – tap Connect'}
            </Text>
            {mayStillBeMoving && <MovingWarning />}
            {canReconnect && hasFailed && (
              <Text variant="caption" color="textMuted">
                Check that it is switched on and in range.
              </Text>
            )}
          </View>
        </View>
        <View style={[styles.actions, canReconnect && styles.fullRow]}>
          {canReconnect && (
            <Button
              label="Reconnect"
              variant="primary"
              isDisabled={isConnecting}
              onPress={handleReconnect}
              style={styles.button}
            />
          )}
          <Button
            label="Connect"
            variant={canReconnect ? 'secondary' : 'primary'}
            onPress={() => openScreen('/devices')}
            style={styles.button}
          />
        </View>
      </Card>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  message: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  fullRow: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  button: { flexGrow: 1 },
});

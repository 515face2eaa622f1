import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useConnection, useMonitor } from '@/hooks/useStores';
import { hasUnreadableBytes } from '@/lib/replyLog';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { ConnectionHint } from '../connection/ConnectionHint';
import { ConnectionStatus } from '../connection/ConnectionStatus';
import { PageHeader } from '../frame/PageHeader';
import { Screen } from '../frame/Screen';
import { ToastArea } from '../frame/ToastArea';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LiveRegion } from '../ui/LiveRegion';
import { Notice } from '../ui/Notice';
import { FontScaleLimit, Text } from '../ui/Text';
import { ReplyList } from './ReplyList';

function BaudRateWarning(): ReactNode {
  const styles = useStyles();
  const isVisible = useMonitor((monitor) => hasUnreadableBytes(monitor.lines));

  return (
    <LiveRegion>
      {isVisible && (
        <View style={styles.warning}>
          <Icon name="warning" size={16} color="warningText" />
          <Text variant="captionStrong" color="warningText" style={styles.fill}>
            Some bytes are unreadable. Check that the sketch and the module use the same baud rate,
            usually 9600.
          </Text>
        </View>
      )}
    </LiveRegion>
  );
}

export function MonitorScreen(): ReactNode {
  const styles = useStyles();
  const isConnected = useIsConnected();
  const hasLines = useMonitor((monitor) => monitor.lines.length > 0);
  const clearLines = useMonitor((monitor) => monitor.clearLines);
  const cancelAttempt = useConnection((connection) => connection.cancelAttempt);

  useFocusEffect(useCallback(() => cancelAttempt, [cancelAttempt]));

  return (
    <Screen>
      <PageHeader title="Monitor" />
      <Card style={styles.card}>
        <FontScaleLimit>
          <View style={styles.toolbar}>
            <ConnectionStatus style={styles.fill} />
            <Button label="Clear" icon="clear" isDisabled={!hasLines} onPress={clearLines} />
          </View>
          <BaudRateWarning />
        </FontScaleLimit>
        {hasLines ? (
          <ReplyList />
        ) : (
          <Notice
            icon="monitor"
            title="No replies yet"
            message="What your sketch prints appears here. Many sketches print nothing."
          />
        )}
        <ToastArea edge="bottom" />
      </Card>
      <LiveRegion style={isConnected && styles.emptyRegion}>
        {!isConnected && <ConnectionHint />}
      </LiveRegion>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  // Cancels the screen's gap above the region while it has no content.
  emptyRegion: { marginTop: -SPACING.sm },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));

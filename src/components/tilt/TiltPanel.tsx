import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useTilt } from '@/hooks/useStores';
import type { TiltStatus } from '@/store/tilt';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LiveRegion } from '../ui/LiveRegion';
import { FontScaleLimit, Text } from '../ui/Text';
import { AngleReadout } from './AngleReadout';
import { TiltDial } from './TiltDial';

const MESSAGES: Record<TiltStatus, { text: string; color: ColorName }> = {
  off: { text: 'Lean the phone the way you want to go', color: 'textMuted' },
  awaitingNeutral: { text: 'Hold the phone flat to begin', color: 'accentText' },
  active: { text: 'Level the phone to stop', color: 'textMuted' },
  noSensor: { text: 'No tilt sensor. Use Remote or Voice.', color: 'warningText' },
  sensorTimeout: { text: 'The tilt sensor stopped responding. Start again.', color: 'warningText' },
  displayRotated: {
    text: 'The screen rotated, so tilt stopped. Start again.',
    color: 'warningText',
  },
};

export function TiltPanel(): ReactNode {
  const isConnected = useIsConnected();
  const isEnabled = useTilt((tilt) => tilt.enabled);
  const status = useTilt((tilt) => tilt.status);
  const toggleTilt = useTilt((tilt) => tilt.toggleTilt);
  const message = MESSAGES[status];

  return (
    <FontScaleLimit>
      <Card style={styles.card}>
        <LiveRegion>
          <Text variant="captionStrong" color={message.color} style={styles.message}>
            {message.text}
          </Text>
        </LiveRegion>
        <TiltDial />
        <View style={styles.footer}>
          <AngleReadout />
          <Button
            label={isEnabled ? 'Stop tilt' : 'Start tilt'}
            icon={isEnabled ? 'pause' : 'play'}
            variant={isEnabled ? 'active' : 'primary'}
            isDisabled={!isConnected || status === 'noSensor'}
            actsOnTouchDown
            onPress={toggleTilt}
            style={styles.toggle}
          />
        </View>
      </Card>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.md, paddingTop: SPACING.sm, gap: 6 },
  message: { textAlign: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  toggle: { flex: 1 },
});

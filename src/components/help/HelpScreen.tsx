import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { SPACING } from '@/theme/metrics';

import { BluetoothSettingsButton } from '../connection/BluetoothSettingsButton';
import { PageHeader } from '../frame/PageHeader';
import { Screen } from '../frame/Screen';
import { ToastArea } from '../frame/ToastArea';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NumberedList } from '../ui/NumberedList';
import { Text } from '../ui/Text';
import { CurrentChars } from './CurrentChars';

const PAIRING_STEPS = [
  'Switch the rover on. Its module’s light blinks.',
  'Pair the module in Bluetooth settings. The PIN is usually 1234 or 0000.',
  'Tap Connect on Home and choose it.',
];

const NOT_MOVING_CHECKS = [
  'Characters: they must match your sketch, capitals too. Most sketches use the FBLRS preset.',
  'Baud rate: the sketch and the module must agree, usually on 9600.',
  'Wiring: TX and RX are crossed. The module’s TX goes to the board’s RX, and its RX to TX.',
  'Moves for a moment, then stops? Turn on Repeat while moving.',
];

export function HelpScreen(): ReactNode {
  const { isLandscape, isLargeText } = useLayout();
  const { openScreen } = useNavigate();
  const cardStyle = isLandscape && !isLargeText ? styles.halfCard : styles.fullCard;

  return (
    <Screen>
      <PageHeader title="Help" />
      <View style={styles.fill}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.cards}>
          <Card title="Pairing" icon="bluetooth" style={cardStyle}>
            <NumberedList items={PAIRING_STEPS} />
            <BluetoothSettingsButton />
          </Card>
          <Card title="Connected but not moving" icon="wrench" style={cardStyle}>
            <NumberedList items={NOT_MOVING_CHECKS} />
          </Card>
          <Card title="Current characters" icon="keyboard" style={cardStyle}>
            <CurrentChars />
            <Text color="textMuted">Each command sends one character, with no line ending.</Text>
            <Button label="Change characters" onPress={() => openScreen('/configuration')} />
          </Card>
          <Card title="Disconnects when the motors start" icon="battery" style={cardStyle}>
            <Text color="textMuted">
              The motors take so much power that the module restarts. Use fresh batteries, or give
              the motors their own supply and join the grounds.
            </Text>
          </Card>
          <Card title="Out of range" icon="range" style={cardStyle}>
            <Text color="textMuted">
              Stop can’t reach a rover that is out of range, and your phone can take 20 seconds to
              notice. Only the rover’s sketch can stop it then. If the link was lost while driving,
              Trundle sends Stop when you reconnect.
            </Text>
          </Card>
          <Card title="Privacy" icon="shield" style={cardStyle}>
            <Text color="textMuted">
              Trundle collects nothing, stores nothing and has no internet access. In Voice, your
              phone’s speech service may use the network to recognise what you say.
            </Text>
          </Card>
        </ScrollView>
        <ToastArea edge="bottom" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfCard: { flexGrow: 1, flexBasis: '40%' },
  fullCard: { width: '100%' },
});

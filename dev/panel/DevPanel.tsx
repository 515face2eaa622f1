import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/theme/metrics';

import type { FakeServices } from '../createFakeServices';
import { BaselineButton } from './BaselineButton';
import { ButtonRow } from './ButtonRow';
import { FaultControls } from './FaultControls';
import { InputControls } from './InputControls';
import { ReceivedBytes } from './ReceivedBytes';

interface DevPanelProps {
  services: FakeServices;
  activeFaults: ReadonlySet<string>;
  onFaultsChange: (activeFaults: ReadonlySet<string>) => void;
  onClose: () => void;
  onRotate?: () => void;
}

export function DevPanel({
  services,
  activeFaults,
  onFaultsChange,
  onClose,
  onRotate,
}: DevPanelProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ButtonRow>
        <Button label="Close dev panel" variant="neutral" onPress={onClose} />
        {onRotate && <Button label="Rotate phone" variant="neutral" onPress={onRotate} />}
      </ButtonRow>
      <ReceivedBytes roverLink={services.roverLink} />
      <InputControls services={services} />
      <FaultControls services={services} activeFaults={activeFaults} onChange={onFaultsChange} />
      <Card title="Benchmark baseline">
        <BaselineButton roverLink={services.roverLink} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, padding: SPACING.md } });

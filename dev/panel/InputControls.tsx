import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Reading } from '@/lib/tilt';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { getSurfaceStyle } from '@/theme/surfaces';
import { TEXT_STYLES } from '@/theme/typography';
import { createStylesHook, useColors } from '@/theme/useTheme';

import type { FakeServices } from '../createFakeServices';
import { RAW_READINGS } from '../FakeAccelerometer';
import { ButtonRow } from './ButtonRow';

const POSES: [label: string, reading: Reading | null][] = [
  ['Flat', RAW_READINGS.flat],
  ['Top down', RAW_READINGS.topEdgeDown],
  ['Top up', RAW_READINGS.bottomEdgeDown],
  ['Lean left', RAW_READINGS.leftEdgeDown],
  ['Lean right', RAW_READINGS.rightEdgeDown],
  ['No data', null],
];

export function InputControls({ services }: { services: FakeServices }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [phrase, setPhrase] = useState('');

  function queuePhrase(): void {
    services.speech.queueTranscript(phrase);
    setPhrase('');
  }

  return (
    <>
      <Card title="Phone pose">
        <ButtonRow>
          {POSES.map(([label, reading]) => (
            <Button
              key={label}
              label={label}
              onPress={() => services.accelerometer.setReading(reading)}
            />
          ))}
        </ButtonRow>
      </Card>
      <Card title="Next phrase">
        <Text color="textMuted">
          With none queued, Command hears a script that starts with “go forward”.
        </Text>
        <TextInput
          aria-label="Next phrase"
          placeholder="Type a phrase to be heard next"
          placeholderTextColor={colors.textMuted}
          value={phrase}
          onChangeText={setPhrase}
          onSubmitEditing={queuePhrase}
          style={styles.input}
        />
        <ButtonRow>
          <Button label="Queue phrase" onPress={queuePhrase} />
          <Button
            label="Queue error"
            onPress={() => services.speech.queueSteps([{ error: 'serviceUnavailable' }])}
          />
        </ButtonRow>
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...getSurfaceStyle(colors),
    ...TEXT_STYLES.body,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    color: colors.text,
  },
}));

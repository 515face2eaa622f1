import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTilt } from '@/hooks/useStores';
import { formatAngle } from '@/lib/format';
import type { TiltAngles } from '@/lib/tilt';

import { Text } from '../ui/Text';

function Angle({ label, axis }: { label: string; axis: keyof TiltAngles }): ReactNode {
  const text = useTilt((tilt) => (tilt.enabled ? formatAngle(tilt[axis]) : '–'));
  return (
    <View accessible style={styles.angle}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="monoMedium">{text}</Text>
    </View>
  );
}

/** The only part of the screen that renders for each reading. */
export function AngleReadout(): ReactNode {
  return (
    <>
      <Angle label="Pitch" axis="pitch" />
      <Angle label="Roll" axis="roll" />
    </>
  );
}

const styles = StyleSheet.create({ angle: { width: 50 } });

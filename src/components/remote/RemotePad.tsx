import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/metrics';

import { FontScaleLimit } from '../ui/Text';
import { DriveButton } from './DriveButton';

export function RemotePad(): ReactNode {
  const { isLandscape } = useLayout();

  return (
    <FontScaleLimit>
      {/* A rotation moves the buttons from under the finger; remounting releases a held one. */}
      <View
        key={isLandscape ? 'landscape' : 'portrait'}
        style={[styles.pad, isLandscape ? styles.landscapePad : styles.portraitPad]}
      >
        <View style={styles.column}>
          <View style={styles.spacer} />
          <DriveButton command="left" />
          <View style={styles.spacer} />
        </View>
        <View style={styles.column}>
          <DriveButton command="forward" />
          <DriveButton command="stop" />
          <DriveButton command="backward" />
        </View>
        <View style={styles.column}>
          <View style={styles.spacer} />
          <DriveButton command="right" />
          <View style={styles.spacer} />
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  // With the screen's margin, these paddings keep the buttons 24 dp from the side edges, where
  // the system's Back gesture starts.
  landscapePad: { paddingRight: SPACING.sm },
  portraitPad: { alignSelf: 'center', width: '100%', maxWidth: 540, paddingHorizontal: SPACING.md },
  column: { flex: 1, gap: SPACING.sm },
  spacer: { flex: 1 },
});

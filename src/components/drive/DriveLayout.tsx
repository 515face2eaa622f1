import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/metrics';

import { ConnectionHint } from '../connection/ConnectionHint';
import { Screen } from '../frame/Screen';
import { LiveRegion } from '../ui/LiveRegion';
import { DriveHeader } from './DriveHeader';
import { ReadoutStrip } from './ReadoutStrip';
import { RoverScene } from './RoverScene';

/** The frame that the three modes share. `children` are the mode's controls. */
export function DriveLayout({ children }: { children: ReactNode }): ReactNode {
  const { isLandscape } = useLayout();
  const isConnected = useIsConnected();
  useKeepAwake();

  return (
    <Screen>
      <DriveHeader />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={styles.feedback}>
          <RoverScene />
          <View>
            {isConnected && <ReadoutStrip />}
            <LiveRegion>{!isConnected && <ConnectionHint />}</LiveRegion>
          </View>
        </View>
        <View style={isLandscape ? styles.landscapeControls : styles.portraitControls}>
          {children}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md },
  landscapeBody: { flexDirection: 'row', alignItems: 'stretch' },
  feedback: { flex: 1 },
  portraitControls: { height: '53%', minHeight: 256, maxHeight: 520 },
  landscapeControls: {
    alignSelf: 'flex-end',
    width: '42%',
    minWidth: 280,
    maxWidth: 500,
    height: '100%',
    maxHeight: 500,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useLayout } from '@/hooks/useLayout';
import { useSettingsForm } from '@/hooks/useStores';
import { MODE_LABELS, MODES, type Mode } from '@/lib/commands';
import { SPACING } from '@/theme/metrics';

import { Tile } from './Tile';

const MODE_DESCRIPTIONS: Record<Mode, string> = {
  remote: 'Tap to drive',
  voice: 'Say it',
  tilt: 'Lean the phone',
};

export function HomeTiles(): ReactNode {
  const { isCompact, isLandscape, isLargeText } = useLayout();
  const isConnected = useIsConnected();
  const hasUnsavedChanges = useSettingsForm((form) => form.hasUnsavedChanges);

  const modeRowSize = isLandscape ? styles.landscapeModeRow : { minHeight: isCompact ? 112 : 136 };

  return (
    <>
      <View style={isLargeText ? styles.column : [styles.row, modeRowSize]}>
        {MODES.map((mode) => (
          <Tile
            key={mode}
            href={`/${mode}`}
            icon={mode}
            label={MODE_LABELS[mode]}
            description={MODE_DESCRIPTIONS[mode]}
            size="large"
            isHighlighted={isConnected}
          />
        ))}
      </View>
      <View style={isLargeText ? styles.column : styles.row}>
        <Tile
          href="/configuration"
          icon="configuration"
          label="Configuration"
          warning={hasUnsavedChanges ? 'Unsaved' : undefined}
          size="small"
        />
        <Tile href="/monitor" icon="monitor" label="Monitor" size="small" />
        <Tile href="/help" icon="help" label="Help" size="small" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  landscapeModeRow: { flexGrow: 1, maxHeight: 168 },
});

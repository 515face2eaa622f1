import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useSettingsForm } from '@/hooks/useStores';
import { areCharMapsEqual, CHAR_MAP_PRESETS, formatCharMap, type CharMap } from '@/lib/charMap';
import { SPACING } from '@/theme/metrics';
import { getAccentStyle, getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

function PresetButton({ charMap }: { charMap: CharMap }): ReactNode {
  const styles = useStyles();
  const isSelected = useSettingsForm((form) => areCharMapsEqual(form.draft.charMap, charMap));
  const updateDraft = useSettingsForm((form) => form.updateDraft);

  return (
    <Pressable
      aria-selected={isSelected}
      accessibilityHint="Fills the five fields"
      onPress={() => updateDraft({ charMap })}
      style={[styles.preset, isSelected && styles.selectedPreset]}
    >
      <Text variant="mono" color={isSelected ? 'accentText' : 'text'}>
        {formatCharMap(charMap)}
      </Text>
    </Pressable>
  );
}

export function PresetRow(): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={isLargeText && styles.fullWidth}>
        Presets
      </Text>
      {CHAR_MAP_PRESETS.map((charMap) => (
        <PresetButton key={formatCharMap(charMap)} charMap={charMap} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  fullWidth: { width: '100%' },
  preset: {
    ...getSurfaceStyle(colors),
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  selectedPreset: getAccentStyle(colors),
}));

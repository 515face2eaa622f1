import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { COMMANDS } from '@/lib/commands';
import { SPACING } from '@/theme/metrics';

import { Card } from '../ui/Card';
import { CharField } from './CharField';
import { PresetRow } from './PresetRow';

interface CharactersCardProps {
  /** `fieldY` is the field's distance from the top of the card. */
  onFieldFocus: (fieldY: number) => void;
  style: StyleProp<ViewStyle>;
}

export function CharactersCard({ onFieldFocus, style }: CharactersCardProps): ReactNode {
  const { isLargeText, isShort } = useLayout();
  const fieldsY = useRef(0);
  const hasColumns = isShort && !isLargeText;

  return (
    <Card title="Characters" style={[isShort && styles.shortCard, style]}>
      <PresetRow />
      <View
        testID="char-fields"
        onLayout={({ nativeEvent }) => {
          fieldsY.current = nativeEvent.layout.y;
        }}
        style={[styles.fields, hasColumns && styles.columns]}
      >
        {COMMANDS.map((command) => (
          <CharField
            key={command}
            command={command}
            isColumn={hasColumns}
            onFocus={(fieldY) => onFieldFocus(fieldsY.current + fieldY)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shortCard: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  fields: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
});

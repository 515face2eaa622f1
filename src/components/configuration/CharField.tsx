import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useSettingsForm } from '@/hooks/useStores';
import { COMMAND_LABELS, type Command } from '@/lib/commands';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { getSurfaceStyle } from '@/theme/surfaces';
import { TEXT_STYLES } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { LiveRegion } from '../ui/LiveRegion';
import { Text } from '../ui/Text';

interface CharFieldProps {
  command: Command;
  /** Whether the label is above the input, and not beside it. */
  isColumn: boolean;
  /** `fieldY` is the field's distance from the top of its parent. */
  onFocus: (fieldY: number) => void;
}

export function CharField({ command, isColumn, onFocus }: CharFieldProps): ReactNode {
  const styles = useStyles();
  const char = useSettingsForm((form) => form.draft.charMap[command]);
  const error = useSettingsForm((form) => form.errors[command]);
  const editChar = useSettingsForm((form) => form.editChar);
  const [isFocused, setIsFocused] = useState(false);
  const fieldY = useRef(0);
  const isNarrow = useLayout().isCompact && isColumn;

  function handleFocus(): void {
    setIsFocused(true);
    onFocus(fieldY.current);
  }

  return (
    <View
      testID={`char-field-${command}`}
      onLayout={({ nativeEvent }) => {
        fieldY.current = nativeEvent.layout.y;
      }}
      style={isColumn && styles.column}
    >
      <View style={isColumn ? styles.stackedField : styles.inlineField}>
        <View aria-hidden style={styles.label}>
          {!isNarrow && <Icon name={command} size={16} color="accentText" />}
          <Text variant={isNarrow ? 'captionStrong' : 'labelSmall'}>{COMMAND_LABELS[command]}</Text>
        </View>
        <TextInput
          aria-label={COMMAND_LABELS[command]}
          accessibilityHint={error}
          value={char}
          onChangeText={(text) => editChar(command, text)}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          // Android keyboards ignore autoCorrect, but make no suggestions for this input type.
          keyboardType="visible-password"
          importantForAutofill="no"
          disableFullscreenUI
          selectTextOnFocus
          style={[
            styles.input,
            !isColumn && styles.inlineInput,
            isFocused && styles.focusedInput,
            error !== undefined && styles.invalidInput,
          ]}
        />
      </View>
      <LiveRegion>
        {error && (
          <Text
            variant="caption"
            color="dangerText"
            style={[styles.error, !isColumn && styles.inlineError]}
          >
            {error}
          </Text>
        )}
      </LiveRegion>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1 },
  stackedField: { gap: SPACING.xs },
  inlineField: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    ...getSurfaceStyle(colors),
    fontFamily: TEXT_STYLES.monoLarge.fontFamily,
    fontSize: TEXT_STYLES.monoLarge.fontSize,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
    // The border shows both the focus and an error, so no outline may cover it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inlineInput: { width: 72 },
  focusedInput: { borderColor: colors.accentText, borderWidth: 2 },
  invalidInput: { borderColor: colors.dangerText, borderWidth: 2 },
  error: { marginTop: SPACING.xs },
  inlineError: { textAlign: 'right' },
}));

import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/metrics';

import { PageHeader } from '../frame/PageHeader';
import { Screen } from '../frame/Screen';
import { ToastArea } from '../frame/ToastArea';
import { CharactersCard } from './CharactersCard';
import { DrivingCard } from './DrivingCard';
import { FormFooter } from './FormFooter';

export function ConfigurationScreen(): ReactNode {
  const { isLandscape, isLargeText, isShort } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollView = useRef<ScrollView>(null);
  const focusedFieldY = useRef(0);

  // A landscape keyboard leaves about 140 dp: enough for a field and its error, and nothing else.
  const areBarsVisible = !(isShort && isKeyboardVisible);
  const hasColumns = isLandscape && !isLargeText;

  /** Android scrolls a focused input into view, but not the error under it. */
  function scrollToFocusedField(): void {
    if (isKeyboardVisible) scrollView.current?.scrollTo({ y: focusedFieldY.current - SPACING.xs });
  }

  function handleFieldFocus(fieldY: number): void {
    focusedFieldY.current = fieldY;
    scrollToFocusedField();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        {areBarsVisible && <PageHeader title="Configuration" />}
        <View style={[styles.fill, hasColumns && styles.columnArea]}>
          <ScrollView
            ref={scrollView}
            testID="configuration-form"
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToFocusedField}
            contentContainerStyle={[styles.cards, hasColumns && styles.columns]}
          >
            <CharactersCard
              onFieldFocus={handleFieldFocus}
              style={hasColumns && styles.wideColumn}
            />
            <DrivingCard style={hasColumns && styles.fill} />
          </ScrollView>
          <ToastArea edge="bottom" />
        </View>
        {areBarsVisible && <FormFooter />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { gap: SPACING.sm },
  // On a tablet, this keeps Save directly under the cards.
  columnArea: { maxHeight: 540 },
  columns: { flexGrow: 1, flexDirection: 'row' },
  wideColumn: { flex: 1.9 },
});

import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useSettingsForm } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { LiveRegion } from '../ui/LiveRegion';
import { FontScaleLimit, Text } from '../ui/Text';

export function FormFooter(): ReactNode {
  const { isLandscape } = useLayout();
  const isValid = useSettingsForm((form) => form.isValid);
  const hasUnsavedChanges = useSettingsForm((form) => form.hasUnsavedChanges);
  const discardDraft = useSettingsForm((form) => form.discardDraft);
  const restoreDefaults = useSettingsForm((form) => form.restoreDefaults);
  const saveDraft = useSettingsForm((form) => form.saveDraft);

  function handleSave(): void {
    saveDraft();
    Keyboard.dismiss();
  }

  return (
    <FontScaleLimit>
      <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
        <View style={[styles.notes, isLandscape && styles.fill]}>
          <LiveRegion>
            {hasUnsavedChanges && (
              <Text variant="captionStrong" color="warningText">
                Unsaved changes
              </Text>
            )}
          </LiveRegion>
          <Text variant="caption" color="textMuted">
            These values reset when the app restarts.
          </Text>
        </View>
        <View style={styles.actions}>
          <Button label="Restore defaults" variant="neutral" onPress={restoreDefaults} />
          {hasUnsavedChanges && <Button label="Undo" variant="neutral" onPress={discardDraft} />}
          <Button
            label="Save"
            variant="primary"
            isDisabled={!isValid}
            onPress={handleSave}
            style={isLandscape ? styles.landscapeSave : styles.fill}
          />
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  landscapeFooter: { flexDirection: 'row', alignItems: 'center' },
  notes: { paddingLeft: SPACING.xs },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  landscapeSave: { width: 136 },
});

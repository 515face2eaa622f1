import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useStores, useVoice } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CommandButton } from './CommandButton';
import { CommandWords } from './CommandWords';
import { VoiceMessage } from './VoiceMessage';

export function VoicePanel(): ReactNode {
  const { openAppSettings } = useStores().systemActions;
  const isPermissionDenied = useVoice((voice) => voice.status === 'permissionDenied');

  return (
    <Card style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <CommandButton />
        <VoiceMessage />
        {isPermissionDenied ? (
          <Button label="Open settings" icon="externalLink" onPress={openAppSettings} />
        ) : (
          <CommandWords />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.xs, padding: SPACING.sm },
});

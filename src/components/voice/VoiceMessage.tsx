import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useSettings, useVoice } from '@/hooks/useStores';
import { COMMAND_LABELS, type Command } from '@/lib/commands';
import type { VoiceStatus } from '@/store/voice';
import { SPACING } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { Keycap } from '../ui/Keycap';
import { LiveRegion } from '../ui/LiveRegion';
import { Text } from '../ui/Text';

interface Message {
  title: string;
  detail: string;
}

const MESSAGES: Record<Exclude<VoiceStatus, 'listening' | 'matched'>, Message> = {
  idle: { title: 'Tap, then speak', detail: 'Say one of these words' },
  requestingPermission: {
    title: 'Allow the microphone',
    detail: 'Trundle listens only after you tap',
  },
  permissionDenied: {
    title: 'Microphone permission needed',
    detail: 'Tap Command again, or allow it in settings',
  },
  notUnderstood: { title: 'Not understood', detail: 'Tap again and say one of these words' },
  notAvailable: {
    title: 'Voice recognition not available on this device',
    detail: 'Drive with Remote or Tilt instead',
  },
  serviceUnavailable: {
    title: 'Speech service unavailable, try again',
    detail: 'It may need an internet connection',
  },
  serviceNotAllowed: {
    title: 'The speech service is blocked',
    detail: 'Allow the microphone for your phone’s speech app, usually Google',
  },
  languageNotSupported: {
    title: 'English is needed',
    detail: 'Add English (US) in your phone’s voice input settings',
  },
};

const NOT_CONNECTED_MESSAGE: Message = {
  title: 'Drive by voice',
  detail: 'Connect, then say one of these words',
};

function MessageText({ title, detail }: Message): ReactNode {
  return (
    <>
      <Text variant="heading" numberOfLines={3} style={styles.centeredText}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.centeredText}>
        {detail}
      </Text>
    </>
  );
}

function MatchText({ transcript, command }: { transcript: string; command: Command }): ReactNode {
  const char = useSettings((settings) => settings.charMap[command]);
  return (
    <>
      <Text variant="title" numberOfLines={2} style={styles.centeredText}>
        “{transcript}”
      </Text>
      <View testID="matched-command" style={styles.match}>
        <Icon name={command} size={16} color="accentText" />
        <Text variant="label" color="accentText">
          {COMMAND_LABELS[command]}
        </Text>
        <Keycap char={char} />
      </View>
    </>
  );
}

function OutcomeText(): ReactNode {
  const isConnected = useIsConnected();
  const status = useVoice((voice) => voice.status);
  const transcript = useVoice((voice) => voice.transcript);
  const matched = useVoice((voice) => voice.matched);

  if (!isConnected && status !== 'notAvailable') return <MessageText {...NOT_CONNECTED_MESSAGE} />;
  if (status === 'listening') return null;
  if (status === 'matched') {
    return matched && transcript && <MatchText transcript={transcript} command={matched} />;
  }
  const { title, detail } = MESSAGES[status];
  return <MessageText title={transcript ? `${title}: '${transcript}'` : title} detail={detail} />;
}

export function VoiceMessage(): ReactNode {
  const isListening = useVoice((voice) => voice.listening);
  const transcript = useVoice((voice) => voice.transcript);

  return (
    <View style={styles.area}>
      {/* Outside the live region: the microphone would hear a screen reader's announcement. */}
      {isListening && (
        <MessageText
          title={transcript ? `“${transcript}…”` : 'Listening…'}
          detail="Tap again to cancel"
        />
      )}
      <LiveRegion style={styles.outcome}>
        <OutcomeText />
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 64, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  outcome: { gap: SPACING.xs },
  centeredText: { textAlign: 'center' },
  match: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});

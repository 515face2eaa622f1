import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNavigate } from '@/hooks/useNavigate';
import { useDrive, useMonitor } from '@/hooks/useStores';
import { formatTime } from '@/lib/format';
import { SPACING } from '@/theme/metrics';
import { getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { FontScaleLimit, Text } from '../ui/Text';

function Readout({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="mono" color={children ? 'text' : 'textMuted'} numberOfLines={1}>
        {children ?? 'nothing yet'}
      </Text>
    </>
  );
}

function LastSentReadout(): ReactNode {
  const lastSent = useDrive((drive) => drive.lastSent);
  return (
    <Readout label="Last sent">
      {lastSent && (
        <>
          <Text variant="mono" color={lastSent.ok ? 'accentText' : 'dangerText'}>
            {lastSent.char}
          </Text>
          {lastSent.ok ? ` at ${formatTime(lastSent.sentAt)}` : ' failed'}
        </>
      )}
    </Readout>
  );
}

function ReplyReadout(): ReactNode {
  const reply = useMonitor((monitor) => monitor.lines.at(-1)?.text);
  return <Readout label="Rover replied">{reply}</Readout>;
}

export function ReadoutStrip(): ReactNode {
  const styles = useStyles();
  const { openScreen } = useNavigate();

  return (
    <FontScaleLimit>
      <Pressable
        accessibilityHint="Opens Monitor"
        onPress={() => openScreen('/monitor')}
        style={styles.strip}
      >
        <View style={styles.lastSent}>
          <LastSentReadout />
        </View>
        <View style={styles.divider} />
        <View style={styles.reply}>
          <ReplyReadout />
        </View>
        <Icon name="chevronRight" size={16} color="textMuted" />
      </Pressable>
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    ...getSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
  },
  lastSent: { minWidth: '42%' },
  reply: { flex: 1 },
  divider: { alignSelf: 'stretch', width: 1, backgroundColor: colors.border },
}));

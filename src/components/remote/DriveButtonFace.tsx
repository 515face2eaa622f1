import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useDrive } from '@/hooks/useStores';
import { COMMAND_LABELS, isMovement, type Command } from '@/lib/commands';
import { DISABLED_OPACITY, RADIUS } from '@/theme/metrics';
import { getAccentStyle, getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Keycap } from '../ui/Keycap';
import { Text } from '../ui/Text';

interface DriveButtonFaceProps {
  command: Command;
  char: string;
  isConnected: boolean;
}

/** Separate from DriveButton, so that a change of command does not reconfigure its gesture. */
export function DriveButtonFace({ command, char, isConnected }: DriveButtonFaceProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isStop = !isMovement(command);
  const isActive = useDrive((drive) => !isStop && drive.currentCommand === command);

  const movementColor = isActive ? 'accentText' : 'text';
  const color = isStop ? 'dangerText' : movementColor;

  return (
    <View style={[styles.face, isActive && styles.active, isStop && isConnected && styles.stop]}>
      <View style={[styles.content, !isConnected && styles.disabled]}>
        <Icon name={command} size={isCompact ? 20 : 28} color={color} />
        <Text variant="labelSmall" color={color}>
          {COMMAND_LABELS[command]}
        </Text>
        <Keycap char={char} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  face: { ...getSurfaceStyle(colors, RADIUS.driveButton), flex: 1, justifyContent: 'center' },
  active: getAccentStyle(colors),
  stop: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerText },
  content: { alignItems: 'center', gap: 2 },
  disabled: { opacity: DISABLED_OPACITY },
}));

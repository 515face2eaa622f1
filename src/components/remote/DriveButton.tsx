import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useLayout } from '@/hooks/useLayout';
import { useButtons, useDrive, useSettings, useStores } from '@/hooks/useStores';
import { COMMAND_LABELS, isMovement, type Command } from '@/lib/commands';
import { DISABLED_OPACITY, RADIUS } from '@/theme/metrics';
import { getAccentStyle, getSurfaceStyle } from '@/theme/surfaces';
import { createStylesHook } from '@/theme/useTheme';

import { Icon } from '../ui/Icon';
import { Keycap } from '../ui/Keycap';
import { Text } from '../ui/Text';
import { TouchButton } from '../ui/TouchButton';

export function DriveButton({ command }: { command: Command }): ReactNode {
  const styles = useStyles();
  const { pressButton, releaseButton, activateButton } = useStores().buttons.getState();
  const { isCompact } = useLayout();
  const isStop = !isMovement(command);
  const isConnected = useIsConnected();
  const isEnabled = useButtons((buttons) => isStop || buttons.areMovementButtonsEnabled);
  const isActive = useDrive((drive) => !isStop && drive.currentCommand === command);
  const char = useSettings((settings) => settings.charMap[command]);

  // Gesture Handler reports nothing when a held button unmounts.
  useEffect(() => () => releaseButton(command), [command, releaseButton]);

  const movementColor = isActive ? 'accentText' : 'text';
  const color = isStop ? 'dangerText' : movementColor;

  return (
    <TouchButton
      accessibilityLabel={`${COMMAND_LABELS[command]}, sends ${char}`}
      isDisabled={!isConnected || !isEnabled}
      onTouchDown={() => pressButton(command)}
      onTouchEnd={() => releaseButton(command)}
      onActivate={() => activateButton(command)}
      style={[styles.button, isActive && styles.active, isStop && isConnected && styles.stop]}
    >
      <View style={[styles.content, !isConnected && styles.disabled]}>
        <Icon name={command} size={isCompact ? 20 : 28} color={color} />
        <Text variant="labelSmall" color={color}>
          {COMMAND_LABELS[command]}
        </Text>
        <Keycap char={char} />
      </View>
    </TouchButton>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { ...getSurfaceStyle(colors, RADIUS.driveButton), flex: 1, justifyContent: 'center' },
  active: getAccentStyle(colors),
  stop: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerText },
  content: { alignItems: 'center', gap: 2 },
  disabled: { opacity: DISABLED_OPACITY },
}));

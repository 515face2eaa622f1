import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useButtons, useSettings, useStores } from '@/hooks/useStores';
import { COMMAND_LABELS, isMovement, type Command } from '@/lib/commands';

import { TouchButton } from '../ui/TouchButton';
import { DriveButtonFace } from './DriveButtonFace';

export function DriveButton({ command }: { command: Command }): ReactNode {
  const { pressButton, releaseButton, activateButton } = useStores().buttons.getState();
  const isConnected = useIsConnected();
  const isGuarded = useButtons((buttons) => isMovement(command) && buttons.isEntryGuardActive);
  const char = useSettings((settings) => settings.charMap[command]);

  // Gesture Handler reports nothing when a held button unmounts.
  useEffect(() => () => releaseButton(command), [command, releaseButton]);

  return (
    <TouchButton
      accessibilityLabel={`${COMMAND_LABELS[command]}, sends ${char}`}
      isDisabled={!isConnected || isGuarded}
      onTouchDown={() => pressButton(command)}
      onTouchEnd={() => releaseButton(command)}
      onActivate={() => activateButton(command)}
      style={styles.button}
    >
      <DriveButtonFace command={command} char={char} isConnected={isConnected} />
    </TouchButton>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

import type { ReactNode } from 'react';

import { useStores } from '@/hooks/useStores';

import { Button, type ButtonProps } from '../ui/Button';

export function BluetoothSettingsButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { openBluetoothSettings } = useStores().systemActions;
  return (
    <Button
      label="Bluetooth settings"
      icon="externalLink"
      variant={variant}
      onPress={openBluetoothSettings}
    />
  );
}

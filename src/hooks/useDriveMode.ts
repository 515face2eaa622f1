import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Mode } from '@/lib/commands';

import { useStores } from './useStores';

/** Lets `mode` drive while the calling screen is focused. Losing focus applies the stop rule. */
export function useDriveMode(mode: Mode): void {
  const { drive } = useStores();

  useFocusEffect(
    useCallback(() => {
      const { enterMode, leaveMode } = drive.getState();
      enterMode(mode);
      return leaveMode;
    }, [drive, mode]),
  );
}

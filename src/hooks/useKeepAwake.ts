import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useIsConnected } from './useConnectionStatus';
import { useStores } from './useStores';

/** Keeps the display on while the calling screen is focused and a rover is connected. */
export function useKeepAwake(): void {
  const { setKeepAwake } = useStores().systemActions;
  const isConnected = useIsConnected();

  useFocusEffect(
    useCallback(() => {
      if (!isConnected) return;
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [isConnected, setKeepAwake]),
  );
}

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useLayout } from '@/hooks/useLayout';
import { useColors } from '@/theme/useTheme';

export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';

/** Keeps Home under a screen that a link opens directly. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  const { isLandscape } = useLayout();
  const { background } = useColors();

  return (
    <>
      <StatusBar hidden={isLandscape} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          contentStyle: { backgroundColor: background },
        }}
      />
    </>
  );
}

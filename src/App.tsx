import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';
import { FONT_FILES } from './theme/typography';

const routes = require.context('./app');

// The router holds the splash screen only when its own entry file registers the root component.
void preventAutoHideAsync();

export function App({ stores, viewport }: Omit<AppProvidersProps, 'children'>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders stores={stores} viewport={viewport}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

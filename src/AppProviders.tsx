import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ViewportContext, type Viewport } from './hooks/useLayout';
import { StoresContext } from './hooks/useStores';
import type { Stores } from './store/createStores';

export interface AppProvidersProps {
  stores: Stores;
  viewport: Viewport;
  children: ReactNode;
}

export function AppProviders({ stores, viewport, children }: AppProvidersProps): ReactNode {
  return (
    <StoresContext value={stores}>
      <ViewportContext value={viewport}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </ViewportContext>
    </StoresContext>
  );
}

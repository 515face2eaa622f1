import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';
import { createStores } from '@/store/createStores';

const stores = createStores(createNativeServices());

function Root(): ReactElement {
  const viewport = useWindowDimensions();
  return createElement(App, { stores, viewport });
}

registerRootComponent(Root);

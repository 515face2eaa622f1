import { createContext, use, useDeferredValue } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores } from '@/store/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside AppProviders');
  return stores;
}

type StoreHook<State> = <Slice>(selector: (state: State) => Slice) => Slice;

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>): StoreHook<State> {
  return function useStoreSlice(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

/** Its renders are interruptible, so a touch on STOP does not wait for one to finish. */
function createDeferredStoreHook<State>(
  getStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  const useStoreSlice = createStoreHook(getStore);
  return function useDeferredStoreSlice(selector) {
    return useDeferredValue(useStoreSlice(selector));
  };
}

export const useButtons = createStoreHook((stores) => stores.buttons);
export const useConnection = createStoreHook((stores) => stores.connection);
export const useDevicePicker = createStoreHook((stores) => stores.devicePicker);
export const usePendingStops = createStoreHook((stores) => stores.pendingStops);
export const useSettings = createStoreHook((stores) => stores.settings);
export const useSettingsForm = createStoreHook((stores) => stores.settingsForm);
export const useToast = createStoreHook((stores) => stores.toast);

// These stores change while the rover is moving.
export const useDrive = createDeferredStoreHook((stores) => stores.drive);
export const useMonitor = createDeferredStoreHook((stores) => stores.monitor);
export const useTilt = createDeferredStoreHook((stores) => stores.tilt);
export const useVoice = createDeferredStoreHook((stores) => stores.voice);

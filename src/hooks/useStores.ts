import { createContext, use } from 'react';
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

export const useButtons = createStoreHook((stores) => stores.buttons);
export const useConnection = createStoreHook((stores) => stores.connection);
export const useDevicePicker = createStoreHook((stores) => stores.devicePicker);
export const useDrive = createStoreHook((stores) => stores.drive);
export const useMonitor = createStoreHook((stores) => stores.monitor);
export const usePendingStops = createStoreHook((stores) => stores.pendingStops);
export const useSettings = createStoreHook((stores) => stores.settings);
export const useSettingsForm = createStoreHook((stores) => stores.settingsForm);
export const useTilt = createStoreHook((stores) => stores.tilt);
export const useToast = createStoreHook((stores) => stores.toast);
export const useVoice = createStoreHook((stores) => stores.voice);

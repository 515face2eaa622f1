import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_CHAR_MAP, type CharMap } from '@/lib/charMap';

/** The values that driving uses. They last until the next cold start. */
export interface Settings {
  charMap: CharMap;
  isHoldEnabled: boolean;
  isRepeatEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  charMap: DEFAULT_CHAR_MAP,
  isHoldEnabled: false,
  isRepeatEnabled: false,
};

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(): SettingsStore {
  return createStore<Settings>(() => DEFAULT_SETTINGS);
}

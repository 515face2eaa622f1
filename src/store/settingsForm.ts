import { createStore, type StoreApi } from 'zustand/vanilla';

import { areCharMapsEqual, getInsertedText } from '@/lib/charMap';
import { COMMANDS, type Command } from '@/lib/commands';
import { validateCharMap, type CharMapErrors } from '@/lib/validateCharMap';

import { DEFAULT_SETTINGS, type Settings, type SettingsStore } from './settings';
import type { ToastStore } from './toast';

/** The Configuration form. The draft outlives the screen, so leaving it loses no edit. */
export interface SettingsFormState {
  draft: Settings;
  errors: CharMapErrors;
  isValid: boolean;
  hasUnsavedChanges: boolean;
  /** `text` is the field's content after the edit. */
  editChar: (command: Command, text: string) => void;
  updateDraft: (changes: Partial<Settings>) => void;
  restoreDefaults: () => void;
  discardDraft: () => void;
  saveDraft: () => void;
}

export type SettingsFormStore = StoreApi<SettingsFormState>;

function areSettingsEqual(first: Settings, second: Settings): boolean {
  return (
    areCharMapsEqual(first.charMap, second.charMap) &&
    first.isHoldEnabled === second.isHoldEnabled &&
    first.isRepeatEnabled === second.isRepeatEnabled
  );
}

export function createSettingsFormStore(
  settings: SettingsStore,
  toast: ToastStore,
): SettingsFormStore {
  let editOrder: readonly Command[] = COMMANDS;

  return createStore<SettingsFormState>((set, get) => {
    function updateDraft(changes: Partial<Settings>): void {
      const draft = { ...get().draft, ...changes };
      const errors = validateCharMap(draft.charMap, editOrder);
      set({
        draft,
        errors,
        isValid: Object.keys(errors).length === 0,
        hasUnsavedChanges: !areSettingsEqual(draft, settings.getState()),
      });
    }

    return {
      draft: settings.getState(),
      errors: {},
      isValid: true,
      hasUnsavedChanges: false,
      updateDraft,
      editChar(command, text) {
        const { charMap } = get().draft;
        editOrder = [...editOrder.filter((other) => other !== command), command];
        updateDraft({
          charMap: { ...charMap, [command]: getInsertedText(charMap[command], text) },
        });
      },
      restoreDefaults: () => updateDraft(DEFAULT_SETTINGS),
      discardDraft: () => updateDraft(settings.getState()),
      saveDraft() {
        if (!get().isValid) return;
        settings.setState(get().draft);
        set({ hasUnsavedChanges: false });
        toast.getState().showToast('Saved', 'success');
      },
    };
  });
}

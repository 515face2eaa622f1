import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 3000;

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export interface ToastState {
  toast: Toast | null;
  showToast: (message: string, tone: Toast['tone']) => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set) => ({
    toast: null,
    showToast(message, tone) {
      clearTimeout(timer);
      timer = setTimeout(() => set({ toast: null }), TOAST_DURATION_MS);
      set({ toast: { message, tone } });
    },
  }));
}

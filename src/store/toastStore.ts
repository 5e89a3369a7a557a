import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
}

export type ToastStore = StoreApi<{ toast: Toast | null }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ProgressState, ProgressStore } from './progressStore';

export const ProgressStoreContext = createContext<ProgressStore | null>(null);

/** Returns the store itself, for reads that must not subscribe the component. */
export function useProgressStore(): ProgressStore {
  const store = use(ProgressStoreContext);
  if (!store) throw new Error('useProgressStore was called outside ProgressStoreContext');
  return store;
}

export function useProgress<Selection>(selector: (state: ProgressState) => Selection): Selection {
  return useStore(useProgressStore(), selector);
}

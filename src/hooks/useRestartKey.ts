import { useReducer } from 'react';

/** Returns a React `key` and a function that changes it, which remounts the keyed element. */
export function useRestartKey(): [key: number, restart: () => void] {
  return useReducer((key: number) => key + 1, 0);
}

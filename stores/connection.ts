import { create } from 'zustand';

/** Set by what happened to real traffic, since a network can be connected and carry nothing. */
export const useConnection = create(() => ({ socketDown: false, apiDown: false, apiInDoubt: false }));

export function useIsOffline(): boolean {
  return useConnection(({ socketDown, apiDown }) => socketDown || apiDown);
}

import type { Memory } from '@palace/domain';
import { create } from 'zustand';

interface ArrangingState {
  /** In the order of choosing, or null while nobody is arranging. It lasts from room to room. */
  chosen: Memory[] | null;
}

export const useArranging = create<ArrangingState>(() => ({ chosen: null }));

export const setChosen = (chosen: Memory[] | null): void => useArranging.setState({ chosen });

export const isAmong = (memories: readonly Memory[] | null, id: string): boolean =>
  !!memories?.some(memory => memory.id === id);

export function toggleChosen(memory: Memory): void {
  const chosen = useArranging.getState().chosen ?? [];
  setChosen(
    isAmong(chosen, memory.id) ? chosen.filter(({ id }) => id !== memory.id) : [...chosen, memory],
  );
}

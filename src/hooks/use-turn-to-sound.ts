import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { create } from 'zustand';

const useSounding = create<{ id?: string }>(() => ({}));

/** One player sounds at a time, only on the screen in front, and none into the microphone. */
export function useTurnToSound(): { hasTurn: boolean; takeTurn: () => void } {
  const id = useId();
  const isFocused = useIsFocused();
  return {
    hasTurn: useSounding(sounding => sounding.id === id) && isFocused,
    takeTurn: () => useSounding.setState({ id }),
  };
}

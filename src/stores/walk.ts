import type { Stop, Studied } from '@palace/scene/protocol';
import { create } from 'zustand';

interface WalkState {
  facing: Stop | null;
  studied: Studied | null;
  isTouring: boolean;
  /** The visitor has moved by their own hand. */
  hasMoved: boolean;
  /** A memory to stand before as soon as it is on a wall. */
  awaitedMemoryId: string | null;
}

/** Kept out of the walk's screen, so that a change redraws only the control that shows it. */
export const useWalk = create<WalkState>(() => ({
  facing: null,
  studied: null,
  isTouring: false,
  hasMoved: false,
  awaitedMemoryId: null,
}));

export function stopTour(): void {
  useWalk.setState({ isTouring: false });
}

export function takeControl(): void {
  useWalk.setState({ isTouring: false, hasMoved: true });
}

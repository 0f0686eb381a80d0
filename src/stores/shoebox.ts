import { create } from 'zustand';

import type { PickedFile } from '@/platform/files';

interface ArrivalsState {
  /** On their way to the shoebox's screen, which takes them. */
  many: PickedFile[] | null;
  /** On its way to the form for a new memory. */
  single: PickedFile | null;
}

/** Files can't travel in a route, which is also an address. */
export const useArrivals = create<ArrivalsState>(() => ({ many: null, single: null }));

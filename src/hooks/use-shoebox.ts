import { useEffect, useMemo, useReducer } from 'react';

import { type Batch, batchOf, queueStore } from '@/lib/queue/store';
import { settleShoebox, type ShoeboxRecord } from '@/lib/shoebox/records';

/** The queue changes a dozen times for each file. Drawing each change would slow the hanging. */
const REDRAW_EVERY_MS = 500;

export interface ShoeboxState extends Batch {
  isHandingOver: boolean;
  /** Nothing more will hang unless the user steps in. */
  isOver: boolean;
  /** Counting what the queue has yet to be given. */
  total: number;
}

export function useShoebox({ id, handingOver }: ShoeboxRecord): ShoeboxState {
  const [, redraw] = useReducer(draws => draws + 1, 0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unwatch = queueStore.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        redraw();
      }, REDRAW_EVERY_MS);
    });
    redraw();
    return () => {
      unwatch();
      clearTimeout(timer);
    };
  }, []);
  const queue = queueStore.getState();
  const batch = useMemo(() => batchOf(queue, id), [queue, id]);
  const isHandingOver = handingOver.length > 0;
  useEffect(() => {
    // It fails only once the user has signed out, and then there is nothing to show.
    if (isHandingOver) settleShoebox(id).catch(() => undefined);
  }, [id, isHandingOver]);
  return {
    ...batch,
    isHandingOver,
    isOver: queue.isLoaded && !isHandingOver && !batch.waiting.length,
    total: handingOver.length || batch.count,
  };
}

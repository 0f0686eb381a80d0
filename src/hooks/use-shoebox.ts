import { useEffect, useMemo } from 'react';

import { type Batch, batchOf } from '@/lib/queue/store';
import { settleShoebox, type ShoeboxRecord } from '@/lib/shoebox/records';

import { useQueue } from './use-queue';

export interface ShoeboxState extends Batch {
  isHandingOver: boolean;
  /** Nothing more will hang unless the user steps in. */
  isOver: boolean;
  /** Counting what the queue has yet to be given. */
  total: number;
}

export function useShoebox({ id, handingOver }: ShoeboxRecord): ShoeboxState {
  const queue = useQueue(state => state);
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

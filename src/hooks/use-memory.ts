import type { Memory } from '@palace/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { memoryQuery } from '@/lib/api/queries';

const ASK_AGAIN_MS = 2000;

/** It keeps asking while the memory's video or voice note is being prepared. */
export function useMemory(memoryId: string): UseQueryResult<Memory> {
  return useQuery({
    ...memoryQuery(memoryId),
    refetchInterval: ({ state: { data } }) =>
      [data?.mediaStatus, data?.voiceStatus].includes('preparing') && ASK_AGAIN_MS,
  });
}

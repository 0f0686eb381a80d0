import type { Memory } from '@palace/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { codeOf } from '@/lib/api/problem';
import { palacesQuery } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/query-client';
import type { Hanging, HangingDetails } from '@/lib/memory/hanging';

interface Job {
  hanging: Hanging;
  details: HangingDetails;
}

export function useHanging(): { saving: UseMutationResult<Memory, Error, Job>; sentBytes: number } {
  const [sentBytes, setSentBytes] = useState(0);
  const saving = useMutation({
    mutationFn({ hanging, details }: Job) {
      setSentBytes(0);
      return hanging.attempt(details, setSentBytes);
    },
    onError(error) {
      // Someone else took the last slot, so our counts are old.
      if (codeOf(error) === 'room_full') void queryClient.invalidateQueries(palacesQuery);
    },
  });
  return { saving, sentBytes };
}

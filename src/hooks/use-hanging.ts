import type { Memory } from '@palace/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { codeOf } from '@/lib/api/problem';
import { palacesQuery } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/query-client';
import { Hanging, type HangingDetails } from '@/lib/memory/hanging';
import type { Attachments } from '@/lib/memory/uploads';

interface Job {
  details: HangingDetails;
  files: Attachments;
}

interface Result {
  hanging: Hanging;
  saving: UseMutationResult<Memory, Error, Job>;
  sentBytes: number;
}

export function useHanging(palaceId: string): Result {
  const [hanging] = useState(() => new Hanging(palaceId));
  const [sentBytes, setSentBytes] = useState(0);
  const saving = useMutation({
    mutationFn({ details, files }: Job) {
      setSentBytes(0);
      return hanging.attempt(details, files, setSentBytes);
    },
    onError(error) {
      // Someone else took the last slot, so our counts are old.
      if (codeOf(error) === 'room_full') void queryClient.invalidateQueries(palacesQuery);
    },
  });
  return { hanging, saving, sentBytes };
}

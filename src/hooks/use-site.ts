import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { ApiProblem } from '@/lib/api/problem';
import { palacesQuery } from '@/lib/api/queries';
import { findSite, type Site } from '@/lib/palace/sites';

const GONE = new ApiProblem('no_access');

/** With neither a site nor an error, it is still on its way. */
export function useSite(spaceId: string | undefined): {
  site?: Site;
  error: Error | null;
  refetch: () => void;
} {
  const query = useQuery(palacesQuery);
  const { data: palaces, error, refetch } = query;
  const site = useMemo(
    () => (palaces && spaceId ? findSite(palaces, spaceId) : undefined),
    [palaces, spaceId],
  );
  // A visitor's list is asked for again and again, and a closed door stays closed meanwhile.
  const [goneId, setGoneId] = useState<string>();
  const isMissing = spaceId && !site && (spaceId === goneId || !query.isFetching);
  if (isMissing && !error && spaceId !== goneId) setGoneId(spaceId);
  return { site, error: isMissing ? error ?? GONE : null, refetch };
}

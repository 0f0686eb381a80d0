import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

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
  const { data: palaces, error, isFetching, refetch } = useQuery(palacesQuery);
  const site = useMemo(
    () => (palaces && spaceId ? findSite(palaces, spaceId) : undefined),
    [palaces, spaceId],
  );
  const isMissing = spaceId && !site && !isFetching;
  return { site, error: isMissing ? error ?? GONE : null, refetch };
}

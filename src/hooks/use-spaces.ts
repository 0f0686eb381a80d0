import type { Memory } from '@palace/domain';
import type { Space } from '@palace/scene/protocol';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isPassing } from '@/lib/api/problem';
import { roomMemoriesQuery } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/query-client';
import { findSite, type Site } from '@/lib/palace/sites';
import { spaceOf, type SpaceWords, withChosen } from '@/lib/walk/spaces';
import { useArranging } from '@/stores/arranging';

import { useWingTexts } from './use-language';
import { useSite } from './use-site';
import { useUser } from './use-user';

/** A site with all that hangs in it. */
export interface Visit {
  site: Site;
  space: Space;
  memories: Memory[];
}

interface Spaces {
  /** Known before the visit is. */
  site?: Site;
  visit?: Visit;
  error: Error | null;
  retry: () => void;
  /** Fetches the space behind a door. It gives nothing if that fails, or if none lies there. */
  fetchAhead: (doorId: string) => Promise<Space | undefined>;
}

const NONE: Memory[] = [];

export function useSpaces(spaceId: string): Spaces {
  const { t } = useTranslation();
  const userId = useUser().id;
  const wings = useWingTexts();
  const words = useMemo<SpaceWords>(
    () => ({
      hall: t('walk.entranceHall'),
      addWing: t('build.addWing'),
      addRoom: t('build.addRoom'),
      wings,
    }),
    [t, wings],
  );
  const { site, error, refetch } = useSite(spaceId);
  const walls = useQuery({ ...roomMemoriesQuery(spaceId), enabled: !!site?.room });
  const memories = site?.room ? walls.data : NONE;
  const chosen = useArranging(arranging => arranging.chosen);
  const visit = useMemo(
    () =>
      site &&
      memories && {
        site,
        memories,
        space: withChosen(spaceOf(site, memories, userId, words), chosen),
      },
    [site, memories, userId, words, chosen],
  );

  async function fetchAhead(doorId: string): Promise<Space | undefined> {
    const behind = site && findSite([site.palace], doorId);
    const hung = behind?.room
      ? await queryClient.fetchQuery(roomMemoriesQuery(doorId)).catch(() => undefined)
      : NONE;
    return behind && hung && spaceOf(behind, hung, userId, words);
  }

  return {
    site,
    visit,
    // A room that is already on show stays through a network error, but not through a refusal.
    error: error ?? (visit && isPassing(walls.error) ? null : walls.error),
    retry: site?.room ? walls.refetch : refetch,
    fetchAhead,
  };
}

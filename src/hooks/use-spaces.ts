import type { Space } from '@palace/scene/protocol';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isPassing } from '@/lib/api/problem';
import { atHand, roomMemoriesQuery } from '@/lib/api/queries';
import { findSite, type Site } from '@/lib/palace/sites';
import { jobsIn, withWaiting } from '@/lib/queue/overlay';
import { openJobs, queueStore } from '@/lib/queue/store';
import type { Hung } from '@/lib/queue/types';
import { spaceOf, type SpaceWords, withChosen } from '@/lib/walk/spaces';
import { useArranging } from '@/stores/arranging';

import { useWingTexts } from './use-language';
import { useSite } from './use-site';
import { useUser } from './use-user';
import { useWalls } from './use-walls';

/** A site with all that hangs in it. */
export interface Visit {
  site: Site;
  space: Space;
  memories: Hung[];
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

const NONE: Hung[] = [];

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
      notices: { waiting: t('queue.title'), held: t('queue.notSent') },
    }),
    [t, wings],
  );
  const { site, error, refetch } = useSite(spaceId);
  const walls = useWalls(site);
  const memories = site?.room ? walls.memories : NONE;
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
    if (!behind?.room) return behind && spaceOf(behind, NONE, userId, words);
    const hung = await atHand(roomMemoriesQuery(doorId)).catch(() => undefined);
    const jobs = jobsIn(behind, openJobs(queueStore.getState().jobs));
    return hung && spaceOf(behind, withWaiting(behind.room, hung, jobs), userId, words);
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

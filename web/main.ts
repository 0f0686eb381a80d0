import '@fontsource/atkinson-hyperlegible-next/400.css';
import '@fontsource/atkinson-hyperlegible-next/700.css';
import '../global.css';
import './page.css';

import { loadText } from '@palace/locales';

import { meQuery, palacesQuery, roomMemoriesQuery } from '@/lib/api/queries';
import { pictureQuery } from '@/lib/api/pictures';
import { queryClient } from '@/lib/api/query-client';
import { findSite } from '@/lib/palace/sites';
import { usePreferences } from '@/stores/preferences';

import { keepAppOnDevice, takeWaitingRelease } from './releases';

// The service worker also answers for the server's bare address.
if (!location.pathname.startsWith('/app/')) history.replaceState(null, '', '/app/');

void takeWaitingRelease().then(start);

// This entry is small, and asks at once for all that the address will need. Left to the screens,
// each of these would wait for the one before it. They ask again, and show why if that fails too.
function start(): void {
  void import('./mount');

  const { locale, prefersList } = usePreferences.getState();
  void loadText(locale);
  void queryClient.prefetchQuery(meQuery);
  void queryClient.prefetchQuery(palacesQuery);

  const walk = /^\/app\/(?:rooms\/([\w-]+)|palaces\/([\w-]+)\/hall)\/?$/.exec(location.pathname);
  const opensScene = !!walk && !prefersList;
  if (opensScene) void fetchScene(walk[1] ?? walk[2]);
  if (walk?.[1]) void fetchRoom(walk[1]);
  void keepAppOnDevice(opensScene);
}

async function fetchScene(spaceId: string): Promise<void> {
  const [scene, palaces] = await Promise.all([
    import('@palace/scene').catch(() => null),
    queryClient.fetchQuery(palacesQuery).catch(() => []),
  ]);
  const site = findSite(palaces, spaceId);
  if (site)
    scene?.preloadSpace(
      site.room ? (site.room.isCorridor ? 'corridor' : 'room') : 'hall',
      site.wing?.theme,
    );
}

async function fetchRoom(roomId: string): Promise<void> {
  const memories = await queryClient.fetchQuery(roomMemoriesQuery(roomId)).catch(() => []);
  for (const { id, pictureVersion } of memories)
    void queryClient.prefetchQuery(pictureQuery(id, 'wall', pictureVersion));
}

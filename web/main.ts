import '@fontsource/atkinson-hyperlegible-next/400.css';
import '@fontsource/atkinson-hyperlegible-next/700.css';
import '../global.css';
import './page.css';

import { loadText } from '@palace/locales';

import { meQuery, palacesQuery, roomMemoriesQuery } from '@/lib/api/queries';
import { pictureQuery } from '@/lib/api/pictures';
import { queryClient } from '@/lib/api/query-client';
import { usePreferences } from '@/stores/preferences';

// This entry is small, and asks at once for all that the address will need. Left to the screens,
// each of these would wait for the one before it.
void import('./mount');

const { locale, prefersList } = usePreferences.getState();
void loadText(locale);
void queryClient.prefetchQuery(meQuery);
void queryClient.prefetchQuery(palacesQuery);

const walk = /^\/app\/(?:rooms\/([\w-]+)|palaces\/[\w-]+\/hall)\/?$/.exec(location.pathname);
if (walk && !prefersList) void import('@palace/scene');
if (walk?.[1]) void fetchRoom(walk[1]);

async function fetchRoom(roomId: string): Promise<void> {
  // The screen asks again, and shows why if that fails too.
  const memories = await queryClient.fetchQuery(roomMemoriesQuery(roomId)).catch(() => []);
  for (const memory of memories) void queryClient.prefetchQuery(pictureQuery(memory.id, 'wall'));
}

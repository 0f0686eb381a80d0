import type { Palace, Room, Wing, WingTheme } from '@palace/domain';

import { queryClient } from './query-client';
import { request, requestJson, route } from './request';

type WingOrRoom = 'wing' | 'room';

/** Resolves once the screens have the changed palace, so that none shows the old one. */
async function building<Reply>(change: Promise<Reply>): Promise<Reply> {
  const reply = await change;
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] === 'palaces' || queryKey[0] === 'me',
  });
  return reply;
}

export const createPalace = (input: {
  name: string;
  theme: WingTheme;
  displayName?: string;
}): Promise<Palace> => building(requestJson('POST', '/palaces', input));

export const renamePalace = (id: string, name: string): Promise<unknown> =>
  building(request('PATCH', route`/palaces/${id}`, { name }));

export const addWing = (palaceId: string, theme: WingTheme): Promise<Wing> =>
  building(requestJson('POST', '/wings', { palaceId, theme }));

export const addRoom = (wingId: string, title: string): Promise<Room> =>
  building(requestJson('POST', '/rooms', { wingId, title }));

export const changePlace = (
  kind: WingOrRoom,
  id: string,
  changes: { title?: string; order?: number },
): Promise<unknown> => building(request('PATCH', route`/${kind}s/${id}`, changes));

export const deletePlace = (kind: WingOrRoom, id: string): Promise<unknown> =>
  building(request('DELETE', route`/${kind}s/${id}`));

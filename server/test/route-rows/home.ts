import { must } from '../client';
import { smallPhoto } from '../photos';
import { newOwner } from '../with-server';

export const photo = await smallPhoto();

export async function furnished(server: Parameters<typeof newOwner>[0]) {
  const home = await newOwner(server);
  const { owner, palace, room } = home;
  const deleted = await owner.hang(room);
  must(await owner.delete(`/memories/${deleted.id}`));
  return {
    ...home,
    deleted,
    neighbour: await owner.hang(room, { title: 'Oma' }),
    memory: await owner.hang(room, { inCorridor: true }),
    spareWing: must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' })),
    spareRoom: must(await owner.post('/rooms', { wingId: room.wingId, title: 'Spare' })),
    uploadId: await owner.upload(palace.id, photo),
    openUrl: must(await owner.intend(palace.id, photo.length)).uploadUrl,
  };
}

export type Home = Awaited<ReturnType<typeof furnished>>;
type Request = [path: string, body?: object, headers?: Record<string, string>];
/** It may first make, as the owner, whatever else the request needs. */
export type Call = (home: Home) => Request | Promise<Request>;

export interface Rows {
  public?: string[];
  /** These name nothing of anyone else's, so all who are signed in may call them. */
  own?: Record<string, Call>;
  owned?: Record<string, Call>;
}

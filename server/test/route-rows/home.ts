import { must } from '../client';
import type { PalaceServer } from '../palace-server';
import { smallPhoto } from '../photos';
import { addRoom, invite, letIn, newUser, type Someone } from '../visitors';
import { bytesOf } from '../with-server';

export const photo = await smallPhoto();

export async function thingsBy(author: Someone, room: { id: string; palaceId: string }) {
  const deleted = await author.hang(room);
  must(await author.delete(`/memories/${deleted.id}`));
  return {
    deleted,
    neighbour: await author.hang(room, { title: 'Oma' }),
    memory: await author.hang(room, { inCorridor: true }),
    uploadId: await author.upload(room.palaceId, photo),
    openUrl: must(await author.intend(room.palaceId, photo.length)).uploadUrl,
  };
}

/** `room` and `spareRoom` have one visitor of each kind. `spareWing` is closed. */
export async function furnished(server: PalaceServer) {
  const owner = await newUser(server);
  const built = await owner.createPalace();
  const { palace, wing, room } = built;
  const spareRoom = await addRoom(owner, wing);
  const [contributor, viewer, pending, revoked, stranger] = await Promise.all(
    Array.from({ length: 5 }, () => newUser(server)),
  );
  const others = { contributor, viewer, pending, revoked, stranger };
  const share = async (shared: { id: string }) => {
    await letIn(owner, shared, contributor, 'contributor');
    await letIn(owner, shared, viewer);
    const { id } = await letIn(owner, shared, revoked, 'contributor');
    must(await owner.delete(`/access/${id}`));
    return invite(owner, shared, pending.user.email, 'contributor');
  };
  const [invitation, , things] = await Promise.all([
    share(room),
    share(spareRoom),
    thingsBy(owner, room),
  ]);
  return {
    ...built,
    ...things,
    owner,
    others,
    invitation,
    spareRoom,
    spareWing: must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' })),
    bytes: () => bytesOf(server, owner.user.id),
  };
}

export type Home = Awaited<ReturnType<typeof furnished>>;

/** All that the owner can see of the palace. */
export const stateOf = ({ owner, palace, room, bytes }: Home) =>
  Promise.all([
    bytes(),
    ...[
      `/palaces/${palace.id}`,
      `/rooms/${room.id}/memories`,
      `/rooms/${room.id}/access`,
      '/deleted-memories',
      '/people',
      '/relations',
      '/interviews',
      '/me',
    ].map(async path => must(await owner.get(path))),
  ]);

type Request = [path: string, body?: object, headers?: Record<string, string>];
/** It may first make, as the owner, whatever else the request needs. */
export type Call = (home: Home) => Request | Promise<Request>;
type Calls = Record<string, Call>;

export interface Rows {
  public?: string[];
  /** These take a proof that suits one caller alone, so their own tests try the others. */
  proven?: string[];
  /** These name nothing of anyone else's, so all who are signed in may call them. */
  own?: Calls;
  /** For the owner alone. */
  owned?: Calls;
  /** For the owner and every visitor of the room. */
  seen?: Calls;
  /** For the owner and contributors. */
  adding?: Calls;
  /** For the owner, and for a contributor when the memories and uploads are theirs. */
  hung?: Calls;
  /** For visitors, and not the owner. */
  visiting?: Calls;
  /** For the address that `invitation` was sent to. */
  invited?: Calls;
  /** For the verifier of a legacy plan, which the row makes of the stranger. */
  verifying?: Calls;
  /** About something of the owner's account, which to all others does not exist. */
  personal?: Calls;
}

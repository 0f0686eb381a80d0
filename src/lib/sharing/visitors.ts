import type { Access, AccessInput, Invited, VisitorRole } from '@palace/domain';

import type { Query } from '../api/queries';
import { queryClient } from '../api/query-client';
import { request, requestJson, route } from '../api/request';

export const visitorsQuery = (roomId: string): Query<Access[]> => ({
  queryKey: ['visitors', roomId],
  queryFn: () => requestJson('GET', route`/rooms/${roomId}/access`),
});

/** Resolves once the room's list shows the change. */
async function listed<Reply>(roomId: string, change: Promise<Reply>): Promise<Reply> {
  const reply = await change;
  await queryClient.invalidateQueries({ queryKey: visitorsQuery(roomId).queryKey });
  return reply;
}

export const invite = (input: AccessInput): Promise<Invited> =>
  listed(input.roomId, requestJson('POST', '/access', input));

export const changeRole = ({ id, roomId }: Access, role: VisitorRole): Promise<unknown> =>
  listed(roomId, request('PATCH', route`/access/${id}`, { role }));

export const revoke = ({ id, roomId }: Access): Promise<unknown> =>
  listed(roomId, request('DELETE', route`/access/${id}`));

/** An address is invited again. A QR code has none, so a new one takes its place. */
export async function renew({ id, roomId, email, role }: Access): Promise<Invited> {
  const invited = await requestJson<Invited>('POST', '/access', { roomId, email, role });
  if (!email) await request('DELETE', route`/access/${id}`);
  return listed(roomId, Promise.resolve(invited));
}

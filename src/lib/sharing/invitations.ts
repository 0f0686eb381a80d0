import type { Invitation } from '@palace/domain';

import { palacesQuery, type Query } from '../api/queries';
import { queryClient } from '../api/query-client';
import { request, requestJson, route } from '../api/request';

export const invitationsQuery: Query<Invitation[]> = {
  queryKey: ['invitations'],
  queryFn: () => requestJson('GET', '/invites/pending'),
};

export const invitationQuery = (inviteId: string): Query<Invitation> => ({
  queryKey: ['invitation', inviteId],
  queryFn: () => requestJson('GET', route`/invites/${inviteId}`),
});

/** The server's word, never the device's copy or a reply that was already on its way. */
async function renewList<Data>({ queryKey, queryFn }: Query<Data>): Promise<void> {
  const data = await queryFn();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

export async function renewRooms(): Promise<void> {
  await Promise.all([renewList(palacesQuery), renewList(invitationsQuery)]);
}

/** Resolves once the rooms can be entered. It can be repeated. */
export async function acceptInvitations(invitations: Invitation[]): Promise<void> {
  for (const { id } of invitations) await request('POST', route`/invites/${id}/accept`);
  await renewRooms();
}

export async function declineInvitation({ id }: Invitation): Promise<void> {
  await request('POST', route`/invites/${id}/decline`);
  await renewList(invitationsQuery);
}

export async function leaveRoom(roomId: string): Promise<void> {
  await request('POST', route`/rooms/${roomId}/leave`);
  await renewList(palacesQuery);
}

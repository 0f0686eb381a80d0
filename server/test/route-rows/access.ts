import type { Rows } from './home';

export const access: Rows = {
  own: { 'GET /invites/pending': () => ['/invites/pending'] },
  owned: {
    'GET /rooms/:id/access': h => [`/rooms/${h.room.id}/access`],
    'POST /access': h => ['/access', { roomId: h.room.id, role: 'contributor' }],
    'PATCH /access/:id': h => [`/access/${h.invitation.id}`, { role: 'viewer' }],
    'DELETE /access/:id': h => [`/access/${h.invitation.id}`],
  },
  visiting: { 'POST /rooms/:id/leave': h => [`/rooms/${h.room.id}/leave`] },
  invited: {
    'GET /invites/:id': h => [`/invites/${h.invitation.id}`],
    'POST /invites/:id/accept': h => [`/invites/${h.invitation.id}/accept`],
    'POST /invites/:id/decline': h => [`/invites/${h.invitation.id}/decline`],
  },
};

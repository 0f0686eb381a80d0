import type { Rows } from './home';

export const core: Rows = {
  public: [
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /health',
    'GET /openapi.json',
    'POST /auth/magic-link',
    'POST /auth/magic-link/verify',
    'POST /auth/sign-out',
  ],
  own: {
    'GET /me': () => ['/me'],
    'PATCH /me': () => ['/me', { displayName: 'Someone' }],
    'GET /palaces': () => ['/palaces'],
    'POST /palaces': () => ['/palaces', { name: 'Another', theme: 'craft' }],
    'GET /deleted-memories': () => ['/deleted-memories'],
    'POST /memories/search': () => ['/memories/search', { query: 'Oma' }],
    'GET /billing': () => ['/billing'],
    'POST /billing/receipts': () => ['/billing/receipts', { store: 'local', plan: 'keeper' }],
  },
  owned: {
    'PATCH /palaces/:id': h => [`/palaces/${h.palace.id}`, { name: 'Mine' }],
    'POST /wings': h => ['/wings', { palaceId: h.palace.id, theme: 'craft' }],
    'PATCH /wings/:id': h => [`/wings/${h.wing.id}`, { title: 'Mine' }],
    'DELETE /wings/:id': h => [`/wings/${h.spareWing.id}`],
    'POST /rooms': h => ['/rooms', { wingId: h.wing.id, title: 'Mine' }],
    'PATCH /rooms/:id': h => [`/rooms/${h.room.id}`, { title: 'Mine' }],
    'DELETE /rooms/:id': h => [`/rooms/${h.spareRoom.id}`],
  },
  seen: {
    'GET /palaces/:id': h => [`/palaces/${h.palace.id}`],
    'GET /rooms/:id': h => [`/rooms/${h.room.id}`],
    'GET /rooms/:id/memories': h => [`/rooms/${h.corridor.id}/memories`],
    'GET /memories/:id': h => [`/memories/${h.memory.id}`],
    'GET /memories/:id/media': h => [`/memories/${h.memory.id}/media?size=wall`],
    'GET /memories/:id/voice': h => [`/memories/${h.memory.id}/voice`],
  },
  adding: {
    'GET /rooms/:id/storage-left': h => [`/rooms/${h.room.id}/storage-left`],
  },
  hung: {
    'POST /memories': h => ['/memories', { roomId: h.room.id, uploadId: h.uploadId }],
    'PATCH /memories/:id': h => [`/memories/${h.memory.id}`, { version: 1, title: 'Mine' }],
    'DELETE /memories/:id': h => [`/memories/${h.memory.id}`],
    'POST /memories/move': h => [
      '/memories/move',
      { memoryIds: [h.memory.id], roomId: h.spareRoom.id },
    ],
    'POST /memories/swap': h => ['/memories/swap', { memoryIds: [h.memory.id, h.neighbour.id] }],
    'POST /memories/form': h => [
      '/memories/form',
      { memoryIds: [h.memory.id], displayForm: 'orb' },
    ],
    'POST /memories/date': h => ['/memories/date', { memoryIds: [h.memory.id], dateValue: '1962' }],
    'GET /memories/:id/bin-overflow': h => [`/memories/${h.memory.id}/bin-overflow`],
    'GET /deleted-memories/:id/picture': h => [`/deleted-memories/${h.deleted.id}/picture`],
    'POST /deleted-memories/:id/restore': h => [`/deleted-memories/${h.deleted.id}/restore`],
    'DELETE /deleted-memories/:id': h => [`/deleted-memories/${h.deleted.id}`],
  },
};

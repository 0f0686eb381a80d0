import {
  mayChangeMemory,
  mayHang,
  type Palace,
  type Room,
  SLOTS_PER_ROOM,
  type Wing,
} from '@palace/domain';

import type { Hung } from '../queue/types';

/** A room or a corridor, with what it lies in. */
export interface RoomSite {
  palace: Palace;
  wing: Wing;
  room: Room;
}

/** Somewhere to stand: a palace's entrance hall, or one of its rooms or corridors. */
export type Site = RoomSite | { palace: Palace; wing?: undefined; room?: undefined };

/** A hall has the id of its palace. */
export const idOf = (site: Site): string => site.room?.id ?? site.palace.id;

export function findSite(palaces: readonly Palace[], spaceId: string): Site | undefined {
  for (const palace of palaces) {
    if (palace.id === spaceId) return { palace };
    for (const wing of palace.wings) {
      const room = wing.rooms.find(({ id }) => id === spaceId);
      if (room) return { palace, wing, room };
    }
  }
  return undefined;
}

export const isOwn = ({ role }: Palace): boolean => role === 'owner';

export function mayArrange(palace: Palace, memory: Hung, userId: string): boolean {
  const role = findSite([palace], memory.roomId)?.room?.role;
  return !memory.waiting && !!role && mayChangeMemory(role, memory.authorId === userId);
}

export const roomsOf = (wing: Wing): Room[] => wing.rooms.filter(room => !room.isCorridor);

export const corridorOf = (wing: Wing): Room => wing.rooms[0];

export const memoryCountOf = (wing: Wing): number =>
  roomsOf(wing).reduce((count, room) => count + room.memoryCount, 0);

export const isFull = (room: Room): boolean => room.memoryCount >= SLOTS_PER_ROOM;

export const roomsToHangIn = (wing: Wing): Room[] =>
  roomsOf(wing).filter(room => mayHang(room.role));

export const hasRoomToHangIn = ({ wings }: Palace): boolean =>
  wings.some(wing => roomsToHangIn(wing).length > 0);

/** From a corridor, a memory goes to a room of its wing. */
export function mayHangIn({ wing, room }: Site): boolean {
  return !!room && (mayHang(room.role) || (room.isCorridor && roomsToHangIn(wing).length > 0));
}

/** The first room with a free slot, or else a full one, for which a new room is then suggested. */
export function roomToHangIn(wing: Wing): Room | undefined {
  const rooms = roomsToHangIn(wing);
  return rooms.find(room => !isFull(room)) ?? rooms[0];
}

/** Where the way back leads: from a room to its corridor, and from there to the hall. */
export function siteOutside(site: Site): Site | undefined {
  if (!site.room) return undefined;
  return site.room.isCorridor ? { palace: site.palace } : { ...site, room: corridorOf(site.wing) };
}

export function titleOf({ palace, wing, room }: Site): string {
  if (!room) return palace.name;
  return room.isCorridor ? wing.title : room.title;
}

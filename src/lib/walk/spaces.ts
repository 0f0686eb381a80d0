import { ALL_SLOTS, mayHang, type Memory } from '@palace/domain';
import type { WingTexts } from '@palace/locales';
import type { Arrival, Door, Exhibit, RoomSpace, Space, Stop } from '@palace/scene/protocol';

import { corridorOf, idOf, roomsOf, type Site, titleOf } from '../palace/sites';
import type { Hung } from '../queue/types';

/** Every other door has the id of the space behind it. */
export const ADD_DOOR_ID = 'add';

export interface SpaceWords {
  hall: string;
  addWing: string;
  addRoom: string;
  notices: Record<NonNullable<Hung['waiting']>, string>;
  wings: WingTexts;
}

/** The scene fetches a picture again only under a new name, so the version is part of it. */
const pictureNameOf = ({ id, pictureVersion }: Memory): string => `${id}:${pictureVersion}`;

export function readPictureName(name: string): { memoryId: string; version: number } {
  const [memoryId, version] = name.split(':');
  return { memoryId, version: Number(version) };
}

function exhibitOf(memory: Hung, slot: number, { notices }: SpaceWords): Exhibit {
  const { id, displayForm, title, width, height, mediaType, waiting } = memory;
  return {
    id,
    slot,
    form: displayForm,
    caption: title,
    width,
    height,
    picture: pictureNameOf(memory),
    playable: mediaType === 'video',
    notice: waiting && notices[waiting],
  };
}

/** What the scene is told to show for a site. */
export function spaceOf(
  site: Site,
  memories: readonly Hung[],
  userId: string,
  words: SpaceWords,
): Space {
  const { palace, wing, room } = site;
  const named = { id: idOf(site), title: titleOf(site) };
  const addDoor = (sign: string): Door | undefined =>
    palace.ownerId === userId ? { id: ADD_DOOR_ID, sign } : undefined;

  if (!room) {
    const doors = palace.wings.map(each => ({
      id: corridorOf(each).id,
      sign: each.title,
      theme: each.theme,
    }));
    return { ...named, kind: 'hall', doors, addDoor: addDoor(words.addWing) };
  }
  if (room.isCorridor) {
    return {
      ...named,
      kind: 'corridor',
      theme: wing.theme,
      exhibits: memories.map((memory, slot) => exhibitOf(memory, slot, words)),
      doors: roomsOf(wing).map(({ id, title }) => ({ id, sign: title })),
      exit: { id: palace.id, sign: words.hall },
      addDoor: addDoor(words.addRoom),
    };
  }
  // Neighbouring rooms, and one room as it fills, start at different prompts.
  const { prompts } = words.wings[wing.theme];
  const first = (room.dressing * 3 + memories.length) % prompts.length;
  return {
    ...named,
    kind: 'room',
    theme: wing.theme,
    dressing: room.dressing,
    exhibits: memories
      .map(memory => exhibitOf(memory, memory.slotIndex, words))
      .sort((a, b) => a.slot - b.slot),
    exit: { id: corridorOf(wing).id, sign: wing.title },
    canHang: mayHang(room.role),
    prompts: [...prompts.slice(first), ...prompts.slice(0, first)],
  };
}

/** While arranging, the chosen memories' plaques are ticked, and empty places suggest nothing. */
export function withChosen(space: Space, chosen: readonly Memory[] | null): Space {
  if (!chosen || space.kind === 'hall') return space;
  const exhibits = space.exhibits.map(exhibit =>
    chosen.some(({ id }) => id === exhibit.id)
      ? { ...exhibit, caption: `✓ ${exhibit.caption}` }
      : exhibit,
  );
  return space.kind === 'room' ? { ...space, exhibits, prompts: [] } : { ...space, exhibits };
}

export const exhibitsOf = (space: Space): Exhibit[] =>
  space.kind === 'hall' ? [] : space.exhibits;

/** The doors that lead further in, then the one that adds a place, then the way out. */
export function doorsOf(space: Space): Door[] {
  return [
    ...(space.kind === 'room' ? [] : [...space.doors, space.addDoor ?? []].flat()),
    ...(space.kind === 'hall' ? [] : [space.exit]),
  ];
}

/** The next or previous stop round a room, counting the empty places that a step would pass by. */
export function stopBeside(room: RoomSpace, from: Stop | null, by: 1 | -1): Stop {
  const stops = ALL_SLOTS.map((slot): Stop => {
    const exhibit = room.exhibits.find(each => each.slot === slot);
    return exhibit ? { kind: 'exhibit', id: exhibit.id } : { kind: 'vacancy', slot };
  });
  stops.unshift({ kind: 'door', id: room.exit.id });
  const nameOf = (stop: Stop): string | number => (stop.kind === 'vacancy' ? stop.slot : stop.id);
  const index = Math.max(
    0,
    stops.findIndex(stop => from && nameOf(stop) === nameOf(from)),
  );
  return stops[(index + by + stops.length) % stops.length];
}

export const facingExhibit = (id: string): Arrival => ({
  at: 'stop',
  stop: { kind: 'exhibit', id },
});

/** Out of the door that one came through, or else facing a room's newest memory. */
export function arrivalIn(
  space: Space,
  newestId: string | null | undefined,
  cameFromId?: string,
): Arrival {
  if (space.kind !== 'room') {
    const door = space.doors.find(({ id }) => id === cameFromId);
    return door ? { at: 'door', id: door.id } : { at: 'entrance' };
  }
  const newest = space.exhibits.find(({ id }) => id === newestId);
  return newest ? facingExhibit(newest.id) : { at: 'entrance' };
}

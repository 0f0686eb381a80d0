import {
  DISPLAY_FORMS,
  PAINTINGS_PER_CORRIDOR,
  SLOTS_PER_ROOM,
  WING_THEMES,
  type Room,
  type Wing,
} from '@palace/domain';

import type { Owner } from './fixtures';
import { markedPhoto, TALL, WIDE } from './pixels';
import { must } from './project';

/** "Our Family", with one wing of each theme. */
export async function buildEveryWing(owner: Owner) {
  const [first, ...others] = WING_THEMES;
  const { palace, wing } = await owner.createPalace('Our Family', first);
  const wings: Wing[] = [wing];
  for (const theme of others)
    wings.push(must(await owner.post('/wings', { palaceId: palace.id, theme })));
  return { palace, wings };
}

/** "Our Family", with the wide marked photo in its first room. */
export async function buildWithPhoto(owner: Owner) {
  const built = await owner.createPalace();
  const memory = await owner.hang(built.room, { file: await markedPhoto(WIDE), title: 'Oma' });
  return { ...built, memory };
}

/** "Memory 1" and onwards, in every form and both shapes, with as many paintings as fit. */
export async function fillRoom(owner: Owner, room: Room, count = SLOTS_PER_ROOM) {
  const files = await Promise.all([WIDE, WIDE, TALL].map(markedPhoto));
  for (let n = 0; n < count; n++) {
    await owner.hang(room, {
      file: files[n % files.length],
      title: `Memory ${n + 1}`,
      dateValue: String(1961 + n),
      displayForm: DISPLAY_FORMS[n % DISPLAY_FORMS.length],
      inCorridor: n < PAINTINGS_PER_CORRIDOR,
    });
  }
}

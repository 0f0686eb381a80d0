import { createHash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { isBaked } from '../../src/kit/chart';
import { vec3At } from '../../src/kit/maths';
import { buildGallery, buildRoom, type Building } from '../../src/space/building';
import { loadHall, loadWing } from '../../src/space/designs';
import { bakeName } from '../../src/space/plan';

export const SOURCE_DIR = fileURLToPath(new URL('../../src/', import.meta.url));
export const WING_FOLDERS = readdirSync(`${SOURCE_DIR}wings`).filter(name =>
  existsSync(`${SOURCE_DIR}wings/${name}/index.ts`),
);

/** `hall`, or a wing and its `room` or `corridor`, as in `roots/room`. */
export const SUBJECTS = [
  'hall',
  ...WING_FOLDERS.flatMap(theme => [`${theme}/room`, `${theme}/corridor`]),
];

/** Enough on both sides of the shared bay for its light to be that of an endless gallery. */
const BAKED_BAYS = 7;

export async function buildSubject(subject: string, dressing = 0): Promise<Building> {
  if (subject === 'hall') return buildGallery(await loadHall(), BAKED_BAYS);
  const [theme, kind] = subject.split('/');
  const wing = await loadWing(theme);
  return kind === 'room' ? buildRoom(wing.room, dressing) : buildGallery(wing.corridor, BAKED_BAYS);
}

/** The start of the paths of its baked files. */
export function bakePath(subject: string): string {
  const [theme, kind] = subject.split('/');
  return (
    SOURCE_DIR +
    (subject === 'hall' ? bakeName('hall') : bakeName(kind === 'room' ? 'room' : 'corridor', theme))
  );
}

/** Of all that the bake depends on, to the millimetre. Without `colours`, it is the same for every dressing. */
export function fingerprint({ kit, setting }: Building, colours = true): string {
  const hash = createHash('sha256');
  const rounded = (value: unknown) =>
    JSON.stringify(value, (_, x) => (typeof x === 'number' ? Math.round(x * 1000 + 0.013) : x));
  const { sun, sky } = setting.daylight;
  hash.update(rounded([sun, sky, kit.lamps.map(lamp => [lamp.position, lamp.colour])]));
  for (const chart of kit.charts.filter(isBaked)) {
    const { material, cell, firstVertex, endVertex, plane } = chart;
    const veil = firstVertex < endVertex && sun.veil?.(vec3At(kit.position, firstVertex * 3));
    hash.update(
      rounded([
        colours && material.colour,
        material.shadow,
        cell,
        plane?.origin,
        veil,
        ...kit.position.subarray(firstVertex * 3, endVertex * 3),
      ]),
    );
  }
  return hash.digest('hex').slice(0, 16);
}

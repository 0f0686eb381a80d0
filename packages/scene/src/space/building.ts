import { ownsCell, packCells, type Chart, type Size } from '../kit/chart';
import type { GalleryDesign, RoomDesign, Setting } from '../kit/design';
import { Kit } from '../kit/kit';
import { clamp, type Vec3 } from '../kit/maths';

/** The first and last bay have light of their own, and every bay between shares one. */
export const MIN_BAYS = 3;

export interface Bays {
  count: number;
  length: number;
  /** The charts of the first bay, the shared one and the last, which match one for one. */
  baked: [Chart[], Chart[], Chart[]];
  /** Of the shared bay, as it stands here. */
  sharedCentreZ: number;
}

/** A space's architecture, without its memories. */
export interface Building {
  setting: Setting;
  kit: Kit;
  lightmapSize: Size;
  /** The floor's extent, and the height of the roof. */
  bounds: { min: Vec3; max: Vec3 };
  bays: Bays | null;
}

function finish(setting: Setting, kit: Kit, bays: Bays | null): Building {
  for (const chart of kit.charts) {
    while (chart.twin?.twin) chart.twin = chart.twin.twin;
    if (chart.twin) chart.cell = chart.twin.cell;
  }
  const min: [number, number, number] = [Infinity, 0, Infinity];
  const max: [number, number, number] = [-Infinity, 0, -Infinity];
  for (const { firstVertex, endVertex, context } of kit.charts) {
    for (let at = firstVertex * 3; at < endVertex * 3; at++) {
      const axis = at % 3;
      if (axis !== 1 && context.layer !== 'floor') continue;
      if (axis !== 1) min[axis] = Math.min(min[axis], kit.position[at]);
      max[axis] = Math.max(max[axis], kit.position[at]);
    }
  }
  const lightmapSize = packCells(kit.charts.filter(ownsCell).map(chart => chart.cell));
  return { setting, kit, lightmapSize, bounds: { min, max }, bays };
}

export function buildRoom(design: RoomDesign, dressing: number): Building {
  const kit = new Kit();
  design.build(kit, dressing % design.dressings);
  return finish(design, kit, null);
}

/** The lightmap's layout is the same for any count of bays, so one bake serves them all. */
export function buildGallery(design: GalleryDesign, count: number): Building {
  const kit = new Kit();
  const length = design.bayLength;
  const shared = count >> 1;
  kit.at([0, 0, 0], Math.PI, () => design.nearEnd(kit));
  const charts: Chart[][] = [];
  for (let bay = 0; bay < count; bay++) {
    const first = kit.charts.length;
    const laidOutAs = bay === count - 1 ? 2 : clamp(bay, 0, 1);
    kit.within({ baysShifted: bay - laidOutAs }, () =>
      kit.at([0, 0, -(bay + 0.5) * length], 0, () => design.bay(kit)),
    );
    charts.push(kit.charts.slice(first));
  }
  kit.within({ baysShifted: count - MIN_BAYS }, () =>
    kit.at([0, 0, -count * length], 0, () => design.farEnd(kit)),
  );
  for (let bay = 1; bay < count - 1; bay++) {
    if (bay !== shared) charts[bay].forEach((chart, i) => (chart.twin = charts[shared][i]));
  }
  return finish(design, kit, {
    count,
    length,
    baked: [charts[0], charts[shared], charts[count - 1]],
    sharedCentreZ: -(shared + 0.5) * length,
  });
}

export function placesPerBay(design: GalleryDesign): number {
  const kit = new Kit();
  design.bay(kit);
  return kit.places.length;
}

/** Changes whenever a lightmap would no longer fit the building. */
export function layoutHash({ kit }: Building): number {
  let hash = 0;
  for (const { cell } of kit.charts.filter(ownsCell))
    hash = (Math.imul(hash, 31) + cell.texelsU * 1009 + cell.texelsV) >>> 0;
  return hash;
}

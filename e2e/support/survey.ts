import { loadText } from '@palace/locales';
import type { Page } from '@playwright/test';

import { toLocal, toWorld } from '../../packages/scene/src/kit/maths';
import type { Pose, Stop } from '../../packages/scene/src/protocol';
import { Lens } from '../../packages/scene/src/render/lens';
import { planSpace } from '../../packages/scene/src/space/plan';
import { FloorMap } from '../../packages/scene/src/walk/floor-map';
import { Ground } from '../../packages/scene/src/walk/ground';
import { apart } from '../../packages/scene/src/walk/routes';
import { findSite, spaceOf } from './project';

const WORTH_A_WALK_METRES = 1.2;
const GRID_PX = 20;

export type Wanted = (stop: Stop) => boolean;

/** Builds a space in Node as the page does, to tell where things are whatever the wing's shape. */
export async function survey(page: Page, spaceId: string) {
  const get = async (path: string) => (await page.request.get(path)).json();
  const site = findSite(await get('/palaces'), spaceId)!;
  const memories = site.room ? await get(`/rooms/${spaceId}/memories`) : [];
  const { wings } = await loadText('en');
  const words = { hall: '', addWing: '', addRoom: '', wings };
  const plan = await planSpace(spaceOf(site, memories, site.palace.ownerId, words));
  const building = plan.build();
  const floor = new FloorMap(building);
  const ground = new Ground(plan, building, floor);
  const { width, height } = page.viewportSize()!;
  const lensAt = (pose: Pose) => new Lens(pose, width / height);

  return {
    /** The middle of each wanted stop that is in plain view, in pixels. */
    stopsInView(pose: Pose, wanted: Wanted) {
      const lens = lensAt(pose);
      return ground.stations.flatMap(station => {
        const middle = toWorld(station.frame, [0, (station.bottom + station.top) / 2, 0.1]);
        if (!wanted(station.stop) || lens.depthOf(middle) <= 0) return [];
        const [x, y] = lens.onScreen(middle);
        const pixel = { x: Math.round(x * width), y: Math.round(y * height) };
        const target = ground.pick(lens, pixel.x / width, pixel.y / height);
        return 'station' in target && target.station === station ? [pixel] : [];
      });
    },

    /** Pixels of open floor, nearest first, each with its place on the plan. */
    floorInView(pose: Pose) {
      const spots = [];
      for (let y = height - GRID_PX; y > height / 2; y -= GRID_PX / 2) {
        for (let x = GRID_PX; x < width; x += GRID_PX) {
          const target = ground.pick(lensAt(pose), x / width, y / height);
          if (!('point' in target) || !floor.isOpen(target.point)) continue;
          const metres = apart(target.point, [pose.x, pose.z]);
          if (metres > WORTH_A_WALK_METRES) spots.push({ x, y, point: target.point, metres });
        }
      }
      return spots.sort((a, b) => a.metres - b.metres);
    },

    /** Below zero, the visitor is behind the wall that this stop is on. */
    metresBefore: (pose: Pose, stop: Stop) =>
      toLocal(ground.stationOf(stop)!.frame, [pose.x, 0, pose.z])[2],
  };
}

import { Ray, Vector3 } from 'three';
import { beforeAll, describe, expect, test } from 'vitest';

import { seeded, TAU, times, toLocal, toWorld, turned } from '../src/kit/maths';
import { EYE_HEIGHT, LEDGE, PLACE, SLOT } from '../src/kit/measures';
import { randomDirection } from '../src/parts/plants';
import { Lens } from '../src/render/lens';
import { SUBJECTS } from '../tools/baker/subjects';
import { openSite } from './site';

const UPRIGHT_PHONE = 390 / 844;
const eyeAt = ({ x, z }) => [x, EYE_HEIGHT, z];
const named = ({ stop }) => stop.id;

function expectRoomToStand({ cast }, pose) {
  const where = `at ${pose.x.toFixed(2)}, ${pose.z.toFixed(2)}`;
  expect(cast(eyeAt(pose), [0, -1, 0])?.distance, `floor ${where}`).toBeGreaterThan(
    EYE_HEIGHT - 0.08,
  );
  const touches = [0.2, 0.45, 0.9, 1.3, 1.75].filter(y =>
    times(8, i => (i * TAU) / 8).some(angle =>
      cast([pose.x, y, pose.z], [Math.sin(angle), 0, Math.cos(angle)], 0.2),
    ),
  );
  expect(touches, `furniture ${where}`).toEqual([]);
}

function leadsOutdoors({ building }, from, direction) {
  const ray = new Ray(new Vector3(...from), new Vector3(...direction));
  return building.kit.openings.some(points => {
    const [first, ...rest] = points.map(point => new Vector3(...point));
    return rest
      .slice(1)
      .some((point, i) => ray.intersectTriangle(first, rest[i], point, false, new Vector3()));
  });
}

describe.each(SUBJECTS)('%s', subject => {
  const isRoom = subject.endsWith('room');
  let site;
  beforeAll(async () => {
    site = await openSite(subject);
  });

  test('stays within its budget of triangles', () => {
    const { kit, bays } = site.building;
    const charts = bays ? bays.baked[1] : kit.charts;
    expect(
      charts.reduce((sum, chart) => sum + (chart.endIndex - chart.firstIndex) / 3, 0),
    ).toBeLessThanOrEqual(isRoom ? 60_000 : 4_000);
  });

  test('has its slots or places, its name and its way out', () => {
    const { kit, bays } = site.building;
    if (isRoom) expect(kit.slots).toHaveLength(40);
    else
      expect(kit.places).toHaveLength(
        bays.count * site.plan.gallery.placesPerBay + (subject === 'hall' ? 0 : 1),
      );
    expect(kit.signs.some(sign => sign.says === 'title')).toBe(true);
    expect(!!kit.exit && kit.signs.some(sign => sign.says === 'door')).toBe(subject !== 'hall');
  });

  test('has no slots or places that overlap', () => {
    const spots = [...site.building.kit.slots, ...site.building.kit.places];
    const depth = isRoom ? LEDGE.depth : PLACE.depth;
    const overlaps = spots.flatMap((a, i) =>
      spots.flatMap((b, j) => {
        const points = [-0.49, 0, 0.49].flatMap(x =>
          [0.01, depth].map(z => toLocal(b.frame, toWorld(a.frame, [x * a.width, 0, z]))),
        );
        return i !== j && points.some(([x, , z]) => Math.abs(x) < b.width / 2 && z > 0 && z < depth)
          ? [`${i} and ${j}`]
          : [];
      }),
    );
    expect(overlaps).toEqual([]);
  });

  test('has a flat wall behind every slot or place, and a ledge under every slot', () => {
    const { slots, places } = site.building.kit;
    [...slots, ...places].forEach(({ frame, width }, n) => {
      for (const x of [-0.47 * width, 0, 0.47 * width]) {
        for (const y of isRoom ? [1.05, 1.7, 2.3] : [0.7, 1.8, 2.75]) {
          const wall = site.cast(toWorld(frame, [x, y, 0.4]), turned(frame, [0, 0, -1]));
          expect(0.4 - wall?.distance, `wall of ${n} at ${x}, ${y}`).toBeLessThan(
            SLOT.wallDepth + 0.002,
          );
          expect(0.4 - wall?.distance, `wall of ${n} at ${x}, ${y}`).toBeGreaterThan(-0.02);
        }
      }
      for (const x of isRoom ? [-0.3, 0.3] : []) {
        const ledge = site.cast(toWorld(frame, [x, 1.3, LEDGE.depth - 0.02]), [0, -1, 0]);
        expect(1.3 - ledge?.distance, `ledge of ${n}`).toBeCloseTo(LEDGE.height, 2);
      }
    });
  });

  test('lets one walk to every stop in turn, and see and tap all of it', () => {
    const { ground, walker, events } = site;
    expectRoomToStand(site, walker.pose);
    for (const station of ground.stations) {
      walker.goTo(station);
      for (const pose of site.travel()) expectRoomToStand(site, pose);
      expect(events.at(-1)).toEqual({ type: 'arrived', stop: station.stop });
      const [aside, , away] = toLocal(station.frame, eyeAt(walker.pose));
      expect(Math.abs(aside), `beside ${named(station)}`).toBeLessThan(0.31);
      expect(away, `before ${named(station)}`).toBeGreaterThan(station.standOff * 0.8);
      for (const x of [-0.85, 0, 0.85].map(share => share * station.halfWidth)) {
        for (const y of [1.05, 1.7, 2.25])
          expect(
            site.sees(eyeAt(walker.pose), toWorld(station.frame, [x, y, 0.4])),
            `sight of ${named(station)} at ${x}, ${y}`,
          ).toBe(true);
      }
      expect(ground.faced(walker.pose)?.stop).toEqual(station.stop);
      expect(ground.pick(new Lens(walker.pose, UPRIGHT_PHONE), 0.5, 0.45).station?.stop).toEqual(
        station.stop,
      );
    }
  });

  test.each([0, 1, 2])('keeps random walk %i on the floor and out of the furniture', async seed => {
    const own = isRoom && seed ? await openSite(subject, { dressing: seed }) : site;
    const { walker } = own;
    const random = seeded(seed + 1);
    const visited = new Set();
    for (let leg = 0; leg < 40; leg++) {
      const steering = {
        ahead: random() < 0.85 ? 1 : -1,
        right: Math.round(random() * 2 - 1),
        turn: 0,
      };
      walker.look(random() * TAU, 0);
      const poses = times(30, () => walker.advance(0.1, steering) && walker.pose);
      const target = own.ground.pick(new Lens(walker.pose, 1.6), random(), 0.5 + random() * 0.5);
      if (target.point) walker.walkTo(target.point);
      for (const pose of [...poses, ...own.travel()]) {
        expectRoomToStand(own, pose);
        visited.add(`${Math.round(pose.x)} ${Math.round(pose.z)}`);
      }
    }
    expect(visited.size).toBeGreaterThan(25);
  });

  test('has no hole through which nothing shows', () => {
    const random = seeded(9);
    const holes = site.ground.stations.flatMap(station => {
      const eye = eyeAt(site.ground.poseBefore(station));
      const rays = times(300, () => randomDirection(random));
      return rays
        .filter(ray => !site.castAtFronts(eye, ray) && !leadsOutdoors(site, eye, ray))
        .map(ray => `from ${eye.map(x => x.toFixed(1))} along ${ray.map(x => x.toFixed(2))}`);
    });
    expect(holes).toEqual([]);
  });

  if (!isRoom) {
    test.each([1, 150])('leads to each of %i doors and back out of it', async doors => {
      const own = await openSite(subject, { doors });
      const { ground, walker, events } = own;
      const stations = ground.stations.filter(({ stop }) => stop.id.startsWith('door'));
      expect(stations).toHaveLength(doors);
      for (const station of [
        ...stations,
        stations[0],
        ground.stations.find(({ stop }) => stop.id === 'add'),
      ]) {
        walker.goTo(station, true);
        own.travel();
        expect(events.at(-1)).toEqual({ type: 'chosen', stop: station.stop });
        expect(ground.faced(walker.pose)?.stop).toEqual(station.stop);
        expectRoomToStand(own, ground.arrive({ at: 'door', id: station.stop.id }));
      }
    });
  }
});

import { add, distance, sub, unit } from '../src/kit/maths';
import { planSpace } from '../src/space/plan';
import { FloorMap } from '../src/walk/floor-map';
import { Ground } from '../src/walk/ground';
import { Walker } from '../src/walk/walker';
import { buildTracer } from '../tools/baker/tracer';
import { sampleSpace } from '../tools/studio/samples';

export const SHAPES = [
  { width: 4000, height: 3000 },
  { width: 3000, height: 4000 },
  { width: 9600, height: 1600 },
  { width: 500, height: 2000 },
  { width: 800, height: 800 },
];

export const AT_REST = { ahead: 0, right: 0, turn: 0 };

/** A space as the app would put it up, without the GPU, and a ray tracer to check it by. */
export async function openSite(subject, sampling = {}, { fades = false } = {}) {
  const plan = await planSpace(
    sampleSpace(subject, { fill: 40, doors: 7, dressing: 0, shapes: SHAPES, ...sampling }),
  );
  const building = plan.build();
  const ground = new Ground(plan, building, new FloorMap(building));
  const events = [];
  const host = {
    emit: event => events.push(event),
    beforeJump: () => events.push({ type: 'jump' }),
    prefersFades: () => fades,
  };
  const walker = new Walker(ground, ground.arrive({ at: 'entrance' }), host);
  let trace;
  const inBuilding = ([x, y, z]) => [x, y, z + ground.shift];
  const cast = (from, direction, far = 200) => {
    const { position, index } = building.kit;
    trace ??= buildTracer(position, index, new Array(index.length / 3).fill(0));
    return trace(inBuilding(from), direction, far, 0);
  };
  return {
    plan,
    building,
    ground,
    walker,
    events,
    cast,
    sees: (from, to) => !cast(from, unit(sub(to, from)), distance(from, to)),
    /** Like the eye, passes through the backs of surfaces. */
    castAtFronts(from, direction) {
      let [origin, hit] = [from, cast(from, direction)];
      while (hit?.fromBehind) {
        origin = add(origin, direction, hit.distance + 1e-3);
        hit = cast(origin, direction);
      }
      return hit;
    },
    /** Runs the walker's journey to its end, and gives every pose on the way. */
    travel() {
      const poses = [];
      while (walker.advance(0.1, AT_REST)) {
        ground.follow(walker.pose);
        poses.push(walker.pose);
      }
      return poses;
    },
  };
}

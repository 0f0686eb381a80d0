import { fetchBake, type Bake } from '../light/bakes';
import type { Space } from '../protocol';
import { prepareBuilding, type PreparedBuilding } from '../render/prepared';
import { layoutHash } from '../space/building';
import { loadHall, loadWing } from '../space/designs';
import { planSpace, bakeName, type Plan } from '../space/plan';
import { FloorMap } from '../walk/floor-map';

export interface Plot {
  building: PreparedBuilding;
  floor: FloorMap;
}

/** The space one is in, the one behind, and two that may come next. */
const KEPT = 4;

function remember<T>(cache: Map<string, T>, key: string, make: () => T): T {
  const value = cache.get(key) ?? make();
  cache.delete(key);
  cache.set(key, value);
  for (const old of [...cache.keys()].slice(0, -KEPT)) cache.delete(old);
  return value;
}

const bakes = new Map<string, Promise<Bake>>();

function bakeOf(name: string): Promise<Bake> {
  const fetching = remember(bakes, name, () => fetchBake(name));
  fetching.catch(() => bakes.delete(name));
  return fetching;
}

/** Starts fetching a design and its light before there is a scene. What fails is met again by `show`. */
export function preloadSpace(kind: Space['kind'], theme?: string): void {
  Promise.allSettled([bakeOf(bakeName(kind, theme)), theme ? loadWing(theme) : loadHall()]);
}

function* build(plan: Plan, bake: Bake): Generator<void, Plot> {
  const building = plan.build();
  yield;
  if (layoutHash(building) !== bake.layout)
    throw new Error(`The light of ${plan.bake} was baked for another building`);
  const floor = new FloorMap(building);
  yield;
  const prepared = prepareBuilding(building, bake.lightmap);
  yield;
  return { building: prepared, floor };
}

/** Where buildings are fetched and put together ahead of need. Nothing here is on the GPU. */
export class Yard {
  private readonly plots = new Map<string, Plot>();

  /** Gives the plan, and the work that is left, which takes long enough to be felt while walking. */
  async fetch(space: Space): Promise<{ plan: Plan; assembly: Generator<void, Plot> }> {
    const name = bakeName(space.kind, space.kind === 'hall' ? undefined : space.theme);
    const [plan, bake] = await Promise.all([planSpace(space), bakeOf(name)]);
    return { plan, assembly: this.assemble(plan, bake) };
  }

  private *assemble(plan: Plan, bake: Bake): Generator<void, Plot> {
    const plot = this.plots.get(plan.buildingKey) ?? (yield* build(plan, bake));
    return remember(this.plots, plan.buildingKey, () => plot);
  }
}

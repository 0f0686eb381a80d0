import { expect, test } from 'vitest';

import { furnish } from '../src/forms/furnish';
import { mix, shortestTurn, times } from '../src/kit/maths';
import { Lens } from '../src/render/lens';
import { Resolution } from '../src/render/resolution';
import { openSite } from './site';

const FORWARD = { ahead: 1, right: 0, turn: 0 };
const stopsOf = (events, type) =>
  events.filter(event => event.type === type).map(event => event.stop.id);

test('Next goes round the memories and the way out, passing empty slots, and Previous goes back', async () => {
  const { walker, travel, events } = await openSite('roots/room', { fill: 2 });
  walker.goTo(walker.ground.stations[0]);
  travel();
  for (const by of [1, 1, 1, -1, -1]) {
    walker.step(by);
    travel();
  }
  expect(stopsOf(events, 'arrived')).toEqual([
    'memory 0',
    'memory 1',
    'exit',
    'memory 0',
    'exit',
    'memory 1',
  ]);
});

test('a tap on the floor beyond the tree walks round it, with no jolt', async () => {
  const { walker, travel } = await openSite('roots/room');
  walker.walkTo([0, 3]);
  travel();
  walker.walkTo([0, -3]);
  const poses = travel();
  expect(walker.pose).toMatchObject({ x: expect.closeTo(0), z: expect.closeTo(-3) });
  expect(Math.min(...poses.map(({ x, z }) => Math.hypot(x, z)))).toBeGreaterThan(1.7);
  for (const [i, pose] of poses.slice(1).entries()) {
    expect(Math.hypot(pose.x - poses[i].x, pose.z - poses[i].z)).toBeLessThan(0.5);
    expect(Math.abs(shortestTurn(pose.yaw - poses[i].yaw))).toBeLessThan(0.4);
  }
});

test('a tap lands on the point of the floor that is under it', async () => {
  const { walker, ground } = await openSite('roots/room');
  const lens = new Lens(walker.pose, 390 / 844);
  const { point } = ground.pick(lens, 0.4, 0.85);
  const [x, y] = lens.onScreen([point[0], 0, point[1]]);
  expect([x, y]).toEqual([expect.closeTo(0.4, 1), expect.closeTo(0.85, 1)]);
});

test('with reduced motion a move is one fade', async () => {
  const { walker, ground, events, travel } = await openSite('roots/room', {}, { fades: true });
  walker.goTo(ground.stations[20], true);
  expect(travel()).toEqual([]);
  expect(events.map(event => event.type)).toEqual(['jump', 'facing', 'chosen']);
  expect(walker.pose).toEqual(ground.poseBefore(ground.stations[20]));
});

test('walking into a door goes through it, once', async () => {
  const { walker, ground, events } = await openSite('roots/corridor');
  walker.reground(ground, ground.arrive({ at: 'stop', stop: { kind: 'door', id: 'door 1' } }));
  times(60, () => walker.advance(0.1, FORWARD));
  expect(events).toContainEqual({ type: 'approaching', doorId: 'door 1' });
  expect(stopsOf(events, 'chosen')).toEqual(['door 1']);
});

test('a corridor of 150 rooms can be walked from end to end', async () => {
  const { walker, ground, plan } = await openSite('roots/corridor', { doors: 150 });
  walker.reground(
    ground,
    ground.arrive({ at: 'pose', pose: { x: 0, z: -2, yaw: 0, rise: 0, zoom: 0 } }),
  );
  times(2000, () => walker.advance(0.1, FORWARD) && ground.follow(walker.pose));
  expect(walker.pose.z).toBeLessThan(2 - plan.gallery.bays * plan.gallery.design.bayLength);
  expect(walker.facing.stop).toEqual({ kind: 'door', id: 'add' });
});

test.each([
  ['a memory that has gone', { at: 'stop', stop: { kind: 'exhibit', id: 'gone' } }],
  ['a damaged pose', { at: 'pose', pose: { x: null, z: NaN, yaw: 0, rise: 0, zoom: 0 } }],
])('an arrival at %s leads to the entrance', async (_, arrival) => {
  const { ground } = await openSite('roots/room');
  expect(ground.arrive(arrival)).toEqual(ground.arrive({ at: 'entrance' }));
});

test('the walking resolution drops on a slow device, ignores one stall, and comes back', () => {
  const resolution = new Resolution();
  const run = (frames, ms) => times(frames, () => resolution.record(ms));
  run(1, 900);
  run(29, 17);
  expect(resolution.scale).toBe(1);
  run(20, 80);
  expect(resolution.scale).toBeLessThan(0.7);
  run(300, 17);
  expect(resolution.scale).toBe(1);
});

test('a tap on the sign that stands out from a door chooses the door', async () => {
  const { walker, ground, plan, building } = await openSite('craft/corridor', { doors: 3 });
  const lens = new Lens(walker.pose, 1.6);
  const signs = furnish(plan, building).labels.filter(label => label.text === 'Childhood');
  expect(signs.length).toBeGreaterThan(1);
  for (const { corners } of signs) {
    const { station } = ground.pick(lens, ...lens.onScreen(mix(corners[0], corners[2], 0.5)));
    expect(station?.stop).toEqual({ kind: 'door', id: 'door 0' });
  }
});

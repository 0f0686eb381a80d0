import { LEDGE } from '../packages/scene/src/kit/measures';
import type { Pose } from '../packages/scene/src/protocol';
import { expect, test } from './support/fixtures';
import { buildWithPhoto, fillRoom } from './support/palace';
import { DWELL_MS } from './support/project';

const A_STEP_METRES = 0.1;
const A_TURN_RADIANS = 0.1;

/** As the visitor saw it from the first pose. */
function move(from: Pose, to: Pose) {
  const [dx, dz] = [to.x - from.x, to.z - from.z];
  const [sin, cos] = [Math.sin(from.yaw), Math.cos(from.yaw)];
  const [ahead, right] = [-dx * sin - dz * cos, dx * cos - dz * sin];
  const turn = to.yaw - from.yaw;
  return { ahead, back: -ahead, right, left: -right, turnLeft: turn, turnRight: -turn };
}

test('W, A, S and D walk, and the arrows turn, without a click first', async ({ owner, walk }) => {
  let pose = await walk.open((await owner.createPalace()).room);
  for (const [key, way, least] of [
    ['KeyW', 'ahead', A_STEP_METRES],
    ['KeyS', 'back', A_STEP_METRES],
    ['KeyD', 'right', A_STEP_METRES],
    ['KeyA', 'left', A_STEP_METRES],
    ['ArrowLeft', 'turnLeft', A_TURN_RADIANS],
    ['ArrowRight', 'turnRight', A_TURN_RADIANS],
  ] as const) {
    const from = pose;
    pose = await walk.hold(key);
    expect(move(from, pose)[way], `${key}: ${way}`).toBeGreaterThan(least);
  }
});

test('the joystick walks and turns, and a drag looks round on the spot', async ({
  page,
  owner,
  walk,
}) => {
  const start = await walk.open((await owner.createPalace()).room);
  const joystick = page.getByTestId('joystick');

  const walked = await walk.swipe(joystick, { down: -50 }, () => walk.keepGoing(0.3));
  expect(move(start, walked).ahead).toBeGreaterThan(A_STEP_METRES);
  const turned = await walk.swipe(joystick, { right: 50 }, () => walk.keepGoing(0.3));
  expect(move(walked, turned).turnRight).toBeGreaterThan(A_TURN_RADIANS);

  const dragged = await walk.swipe(walk.canvas, { right: 120 });
  expect(move(turned, dragged).turnLeft).toBeGreaterThan(A_TURN_RADIANS);
  expect(dragged).toMatchObject({ x: turned.x, z: turned.z });
});

test('a wall stops the visitor', async ({ owner, walk }) => {
  const { room, memory } = await buildWithPhoto(owner);
  const start = await walk.open(room);
  const space = await walk.survey();
  const metresOff = (pose: Pose) => space.metresBefore(pose, { kind: 'exhibit', id: memory.id });

  // Long enough to end up well behind the wall.
  const end = await walk.hold('KeyW', 2.5);
  expect(metresOff(end)).toBeLessThan(metresOff(start) - A_STEP_METRES);
  expect(metresOff(end)).toBeGreaterThan(LEDGE.depth);
});

test('the tour goes from memory to memory with title and date, and stops at a touch', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const { room } = await owner.createPalace();
  await fillRoom(owner, room, 9);
  await walk.open(room);

  await screens.press('Start the tour');
  // The room opened at the last memory and the button led to the first, so these took a second move.
  await expect(walk.caption).toHaveAccessibleName(/^Memory ([2-8]), 196\1, Open$/);
  await expect(screens.button('Stop the tour')).toBeVisible();

  const stopped = await walk.swipe(walk.canvas, { right: 20 });
  await expect(screens.button('Start the tour')).toBeVisible();
  await page.waitForTimeout(DWELL_MS);
  expect(await walk.rest()).toEqual(stopped);
});

test('a first visit shows how to move, once', async ({ page, owner, walk }) => {
  const { room } = await owner.createPalace();
  const hint = page.getByRole('note');
  await walk.open(room);
  await expect(hint).toContainText('Tap the floor, a door or a picture');

  await walk.swipe(walk.canvas, { right: 40 });
  await expect(hint).toBeHidden();
  await walk.open(room);
  await expect(hint).toBeHidden();
});

test('with reduced motion, a move is a fade and not a glide', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const { room } = await owner.createPalace();
  async function turnToTheDoor(reducedMotion: 'reduce' | 'no-preference') {
    await page.emulateMedia({ reducedMotion });
    await walk.open(room);
    const before = await walk.frameCount();
    await screens.press('Next');
    return { pose: await walk.rest(), frames: (await walk.frameCount()) - before };
  }

  const glide = await turnToTheDoor('no-preference');
  const fade = await turnToTheDoor('reduce');
  expect(fade.pose).toEqual(glide.pose);
  // The old view, the new one, and the new one at rest.
  expect(fade.frames).toBeLessThanOrEqual(3);
  expect(glide.frames).toBeGreaterThan(3);
});

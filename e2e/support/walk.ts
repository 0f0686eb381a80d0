import { expect, type Page } from '@playwright/test';

import { framesDuring, watchGraphics } from '../../bench/probe';
import type { Pose } from '../../packages/scene/src/protocol';
import type { Screens } from './screens';
import { survey, type Wanted } from './survey';

declare global {
  /** Where the visitor last stood still, and how many frames had been drawn by then. */
  var lastRest: { spaceId: string; pose: Pose; frames: number } | undefined;
}

const POLLING = { polling: 50 };
const IDLE_MS = 2000;
const MOST_STEPS = 12;
/** Browsers give a touch to a button that is this near. */
const FINGER_PX = 16;

/** The app stores the pose each time that it has drawn a resting frame. */
function noteRests() {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function noted(key, value) {
    if (key === 'last-pose')
      globalThis.lastRest = { ...JSON.parse(value), frames: glLog.frames.length };
    setItem.call(this, key, value);
  };
}

/** The 3D walk as a visitor uses it. */
export class Walk {
  private readonly page: Page;

  private constructor(private readonly screens: Screens) {
    this.page = screens.page;
  }

  static async watching(screens: Screens) {
    await watchGraphics(screens.page);
    await screens.page.addInitScript(noteRests);
    return new Walk(screens);
  }

  get canvas() {
    return this.page.locator('canvas').first();
  }

  /** Names what the visitor stands before. */
  get caption() {
    return this.screens.button(/, (Open|Go through|Hang one here)$/);
  }

  async open(room: { id: string }) {
    await this.page.goto(`/app/rooms/${room.id}`);
    return this.arriveIn(room);
  }

  /** Until the address is that of a room, corridor or hall, and the visitor stands still there. */
  async arriveIn({ id }: { id: string }) {
    await this.page.waitForURL(new RegExp(`/${id}(/hall)?$`));
    return this.rest();
  }

  /** Presses a button that leads to another space. */
  async leaveBy(button: string) {
    const from = this.page.url();
    await this.screens.press(button);
    await this.page.waitForURL(url => url.href !== from);
    return this.rest();
  }

  /** Until the space in the address has been shown, and its last frame was a resting one. */
  async rest(): Promise<Pose> {
    await this.page.waitForURL(/\/(rooms\/[^/]+|hall)$/);
    // A move that has just been asked for is under way by the second tick.
    await this.page.evaluate(
      () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    const pose = await this.page.waitForFunction(
      () =>
        performance.getEntriesByName('room-shown').length &&
        globalThis.lastRest?.frames === glLog.frames.length &&
        location.pathname.includes(lastRest.spaceId) &&
        lastRest.pose,
      null,
      POLLING,
    );
    return pose.jsonValue();
  }

  /** Sharp pictures may come after the first resting frame. After those, nothing may be drawn. */
  async expectIdle() {
    await this.rest();
    await expect
      .poll(async () => (await framesDuring(this.page, IDLE_MS)).length, 'frames while idle')
      .toBe(0);
  }

  frameCount() {
    return this.page.evaluate(() => glLog.frames.length);
  }

  async survey() {
    return survey(this.page, await this.page.evaluate(() => lastRest.spaceId));
  }

  /** Taps it in the canvas, after pressing Next until it is in view. */
  async tap(wanted: Wanted) {
    await this.rest();
    const space = await this.survey();
    for (let step = 0; step < MOST_STEPS; step++) {
      const pixel = await this.firstUncovered(space.stopsInView(await this.rest(), wanted));
      if (pixel) return this.screens.pressAt(pixel);
      await this.screens.press('Next');
    }
    throw new Error(`Next never brought into view ${wanted}`);
  }

  tapDoorTo({ id }: { id: string }) {
    return this.tap(stop => stop.kind === 'door' && stop.id === id);
  }

  /** Taps open floor, and expects to end up standing there. */
  async tapFloor() {
    const from = await this.rest();
    const spot = await this.firstUncovered((await this.survey()).floorInView(from));
    expect(spot, 'open floor in view').toBeDefined();
    await this.screens.pressAt(spot);
    const to = await this.rest();
    const [x, z] = spot.point;
    expect(Math.hypot(to.x - x, to.z - z), 'metres from the tapped spot').toBeLessThan(0.2);
    return to;
  }

  /** Steps on until the caption has this name, without waiting for the glides between. */
  async stepTo(name: string, step = () => this.screens.press('Next')) {
    for (let steps = 0; steps < MOST_STEPS; steps++) {
      const [faced] = await this.caption.evaluateAll(all => all.map(each => each.ariaLabel));
      if (faced === name) return;
      await step();
      await expect(this.caption).not.toHaveAccessibleName(faced ?? '');
    }
    throw new Error(`Stepping never led to "${name}"`);
  }

  async jumpTo(room: { id: string; title: string }) {
    await this.screens.press(/, Go to a room$/);
    await this.screens.press(
      this.page.getByRole('dialog').getByRole('button', { name: `${room.title},` }),
    );
    return this.arriveIn(room);
  }

  /** Waits for so much walking, of which a slow frame counts for a tenth of a second, as in the scene. */
  async keepGoing(seconds: number) {
    const from = await this.frameCount();
    await this.page.waitForFunction(
      ([first, ms]) =>
        glLog.frames
          .slice(first)
          .map(({ start }, n, frames) => (n ? Math.min(100, start - frames[n - 1].start) : 0))
          .reduce((sum, gap) => sum + gap, 0) >= ms,
      [from, seconds * 1000],
      POLLING,
    );
  }

  async hold(key: string, seconds = 0.3) {
    await this.page.keyboard.down(key);
    await this.keepGoing(seconds);
    await this.page.keyboard.up(key);
    return this.rest();
  }

  /** Puts a finger on the middle of an element, moves it, and lifts it after `meanwhile`. */
  async swipe(on = this.canvas, { right = 0, down = 0 }, meanwhile?: () => Promise<unknown>) {
    const box = (await on.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const devTools = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    await touch('touchMove', { x: x + right, y: y + down });
    await meanwhile?.();
    await touch('touchEnd');
    await devTools.detach();
    return this.rest();
  }

  private async firstUncovered<Pixel extends { x: number; y: number }>(pixels: Pixel[]) {
    const index = await this.canvas.evaluate(
      (canvas, { candidates, reach }) =>
        candidates.findIndex(({ x, y }) =>
          [-reach, reach].every(dx =>
            [-reach, reach].every(dy => document.elementFromPoint(x + dx, y + dy) === canvas),
          ),
        ),
      { candidates: pixels.map(({ x, y }) => ({ x, y })), reach: FINGER_PX },
    );
    return pixels[index];
  }
}

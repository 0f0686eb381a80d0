import type { SceneEvent, SceneSettings, Studied } from '../protocol';
import { Resolution } from '../render/resolution';
import type { Screen } from '../render/screen';
import type { Steering } from '../walk/walker';
import type { Stay } from './stay';

const REST_AFTER_MS = 200;
const REST_FADE_MS = 250;
/** How long a resting frame waits for sharp pictures, and a wall for the rest of its pictures. */
const PATIENCE_MS = 500;
/** A stall must not throw a glide forward. */
const LONGEST_FRAME_MS = 200;
/** While walking, one frame in this many also polishes. */
const POLISH_EVERY = 3;

const isSame = (a: Studied | null, b: Studied | null): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

export interface PacerHost {
  stay: Stay | null;
  settings: SceneSettings;
  steering(): Steering;
  /** The next space is on its way in, so this one is not worth a resting frame. */
  isLeaving(): boolean;
  /** One step of work that would be felt while walking. False when none is left. */
  doChore(): boolean;
  emit(event: SceneEvent): void;
  fail(error: unknown): void;
}

/** Decides when to draw: cheap frames while anything moves, then one full frame, and then nothing. */
export class Pacer {
  private readonly resolution = new Resolution();
  private frameRequest = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastFrameAt = 0;
  private frames = 0;
  private stale = false;
  private moving = false;
  private stoppedAt = 0;
  private wallChangedAt: number | null = null;
  private shownOwed = false;
  private restingOnScreen = false;
  private studied: Studied | null = null;

  constructor(private readonly host: PacerHost, private readonly screen: Screen) {}

  /** Something may have moved. */
  wake(): void {
    clearTimeout(this.timer);
    if (!this.frameRequest && this.host.settings.active)
      this.frameRequest = requestAnimationFrame(now => this.guarded(stay => this.frame(stay, now)));
  }

  /** Something has changed that shows. */
  redraw(): void {
    this.stale = true;
    this.wake();
  }

  spaceChanged(): void {
    this.shownOwed = true;
    this.redraw();
  }

  wallPictureArrived(): void {
    if (!this.shownOwed) return;
    this.wallChangedAt ??= performance.now();
    this.wake();
  }

  /** For when a sharp picture or a chore has come. */
  lookAgain(): void {
    if (!this.frameRequest) this.later(0);
  }

  /** Puts the present picture on the canvas and begins to fade it. */
  dissolve(stay: Stay, ms: number): void {
    stay.drawWalking(this.scale);
    this.screen.dissolve(ms);
    this.restingOnScreen = false;
  }

  pause(): void {
    cancelAnimationFrame(this.frameRequest);
    clearTimeout(this.timer);
    this.frameRequest = 0;
    this.moving = false;
  }

  private get scale(): number {
    return this.host.settings.fixedResolution ? 1 : this.resolution.scale;
  }

  private guarded(work: (stay: Stay) => void): void {
    this.frameRequest = 0;
    try {
      if (this.host.stay) work(this.host.stay);
    } catch (error) {
      this.host.fail(error);
    }
  }

  private later(ms: number): void {
    clearTimeout(this.timer);
    if (this.host.settings.active)
      this.timer = setTimeout(() => this.guarded(stay => this.idle(stay)), ms);
  }

  private study(studied: Studied | null): void {
    if (isSame(studied, this.studied)) return;
    this.studied = studied;
    this.host.emit({ type: 'studying', studied });
  }

  private frame(stay: Stay, now: number): void {
    const elapsed = this.moving ? now - this.lastFrameAt : 1000 / 60;
    const moved = stay.walker.advance(
      Math.min(elapsed, LONGEST_FRAME_MS) / 1000,
      this.host.steering(),
    );
    if (moved && this.moving && stay.isPolished) this.resolution.record(elapsed);
    if (moved && this.restingOnScreen) this.screen.endDissolve();
    if (moved && !stay.isPolished && ++this.frames % POLISH_EVERY === 0) stay.polishOneStep();
    this.lastFrameAt = now;
    this.moving = moved;

    const complete = !stay.awaitsWallPictures;
    if (
      this.wallChangedAt !== null &&
      (complete || performance.now() - this.wallChangedAt > PATIENCE_MS)
    ) {
      stay.hangWallPictures();
      this.wallChangedAt = null;
      this.stale = true;
    }
    if (moved || this.stale) {
      stay.drawWalking(this.scale);
      this.stale = this.restingOnScreen = false;
      this.stoppedAt = performance.now();
      if (this.studied && !isSame(this.studied, stay.studied())) this.study(null);
    }
    if (this.shownOwed && complete) {
      this.shownOwed = false;
      this.host.emit({ type: 'shown', spaceId: stay.plan.space.id });
    }
    if (moved) this.wake();
    else this.later(0);
  }

  private idle(stay: Stay): void {
    if (this.host.isLeaving()) return;
    const { pose } = stay.walker;
    const spaceId = stay.plan.space.id;
    const still = performance.now() - this.stoppedAt;
    // The family's pictures come before the building's finish.
    if (this.shownOwed && still < PATIENCE_MS * 4) return this.later(PATIENCE_MS);
    const copies = stay.needSharpPictures(pose);
    if (!stay.isPolished) {
      stay.polishOneStep();
      return this.later(0);
    }
    if (still < REST_AFTER_MS) return this.later(REST_AFTER_MS - still);
    const sharp = stay.hasAll(copies);
    if (!sharp && this.restingOnScreen) return;
    if (!sharp && still < PATIENCE_MS) return this.later(PATIENCE_MS - still);

    if (stay.hangSharpPictures(copies) || !this.restingOnScreen) {
      if (!this.restingOnScreen) this.dissolve(stay, REST_FADE_MS);
      stay.drawResting();
      this.restingOnScreen = true;
      this.host.emit({ type: 'rested', spaceId, pose });
      this.study(stay.studied());
    }
    if (!sharp || this.shownOwed) return;
    this.host.emit({ type: 'settled', spaceId });
    this.doChores();
  }

  private doChores(): void {
    if (this.host.doChore()) this.timer = setTimeout(() => this.doChores());
  }
}

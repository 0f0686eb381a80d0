import type { Arrival, SceneCommand, SceneEvent, SceneSettings, Space } from '../protocol';
import { Screen } from '../render/screen';
import { Controls, type Intents } from '../walk/controls';
import type { Plan } from '../space/plan';
import type { Station } from '../space/stations';
import type { Steering, WalkerHost } from '../walk/walker';
import { Approach } from './approach';
import { Pacer, type PacerHost } from './pacer';
import { Pictures } from './pictures';
import { haveOneStage, picturesOf, Stay } from './stay';
import { type Plot, Yard } from './yard';

const DOOR_FADE_MS = 650;
const JUMP_FADE_MS = 400;
/** A drag across an upright phone should turn one well round, though its view is narrow. */
const LEAST_TURN_A_SCREEN = 1.5;

const afterNextFrame = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

/** Takes the host's commands and the visitor's input, and runs each stay. */
export class Usher implements PacerHost, WalkerHost {
  stay: Stay | null = null;
  settings: SceneSettings = {
    reducedMotion: false,
    fixedResolution: false,
    active: true,
    joystick: null,
  };
  readonly screen: Screen;
  private readonly pacer: Pacer;
  private readonly controls: Controls;
  private readonly pictures: Pictures;
  private readonly yard = new Yard();
  private readonly resizing: ResizeObserver;
  /** The last `show`, until it has been carried out. */
  private awaited: { space: Space; arrival?: Arrival } | null = null;
  private approach: Approach | null = null;
  private over = false;

  constructor(container: HTMLElement, private readonly onEvent: (event: SceneEvent) => void) {
    this.screen = new Screen(container);
    this.screen.measure();
    this.screen.canvas.addEventListener('webglcontextlost', () => this.end('context-lost'));
    this.pacer = new Pacer(this, this.screen);
    this.controls = new Controls(container, this.screen.canvas, this.intents());
    this.pictures = new Pictures(
      event => this.emit(event),
      size => (size === 'wall' ? this.pacer.wallPictureArrived() : this.pacer.lookAgain()),
    );
    this.resizing = new ResizeObserver(() => this.screen.measure() && this.pacer.redraw());
    this.resizing.observe(container);
  }

  /** After the present task's work, so that a host which answers at once finds the scene in order. */
  emit(event: SceneEvent): void {
    if (this.over || (event.type === 'settled' && this.awaited)) return;
    queueMicrotask(() => this.onEvent(event));
  }

  send(command: SceneCommand): void {
    if (this.over) return;
    const walker = this.stay?.walker;
    switch (command.type) {
      case 'show':
        this.show(command.space, command.arrival).catch(error => this.fail(error));
        break;
      case 'prepare':
        // It is only a hint: whatever is wrong will be met again by `show`.
        this.prepare(command.space).catch(() => undefined);
        break;
      case 'picture':
        this.pictures.receive(command.picture, command.size, command.url);
        break;
      case 'go-to':
        this.goTo(walker?.ground.stationOf(command.stop), false);
        break;
      case 'step':
        walker?.step(command.by);
        this.setOff();
        break;
      case 'halt':
        walker?.halt();
        break;
      case 'settings':
        this.settings = { ...this.settings, ...command.settings };
        this.controls.configure(this.settings);
        if (this.settings.active) this.pacer.wake();
        else {
          walker?.halt();
          this.pacer.pause();
        }
    }
  }

  steering(): Steering {
    return this.controls.steering;
  }

  isLeaving(): boolean {
    return !!this.awaited && this.awaited.space.id === this.approach?.plan.space.id;
  }

  doChore(): boolean {
    try {
      return this.approach?.stepAhead() ?? false;
    } catch {
      // Whatever is wrong will be met again by `show`.
      this.abandonApproach();
      return false;
    }
  }

  prefersFades(): boolean {
    return this.settings.reducedMotion;
  }

  beforeJump(): void {
    if (this.stay) this.pacer.dissolve(this.stay, JUMP_FADE_MS);
    this.pacer.redraw();
  }

  fail(error: unknown): void {
    console.error(error);
    this.end(this.screen.renderer.getContext().isContextLost() ? 'context-lost' : 'load');
  }

  dispose(): void {
    if (this.over) return;
    this.over = true;
    this.pacer.pause();
    this.resizing.disconnect();
    this.controls.dispose();
    this.abandonApproach();
    this.stay?.dispose();
    this.stay = null;
    this.pictures.dispose();
    this.screen.dispose();
  }

  private end(reason: 'context-lost' | 'load'): void {
    this.emit({ type: 'failed', reason });
    this.dispose();
  }

  private async show(space: Space, wanted: Arrival | undefined): Promise<void> {
    // A newer word on the same space must not lose the way in that an older one gave.
    const arrival =
      wanted ?? (this.awaited?.space.id === space.id ? this.awaited.arrival : undefined);
    const request = (this.awaited = { space, arrival });
    const fetching = this.yard.fetch(space);
    this.pictures.forgetFailures();
    this.pictures.need(picturesOf(space), 'wall');
    const { plan, assembly } = await fetching;
    const isWanted = () => this.awaited === request && !this.over;
    if (!isWanted()) return;
    const approach = this.stay?.canBecome(plan) ? null : this.approachTo(plan, assembly);
    // The first space has no walk to hold up.
    while (this.stay && approach?.step()) {
      await afterNextFrame();
      if (!isWanted()) return;
    }
    this.awaited = null;

    const { stay: left, pacer } = this;
    const sameSpace = left?.plan.space.id === space.id;
    if (
      sameSpace &&
      !arrival &&
      JSON.stringify(left.plan.space) === JSON.stringify(space) &&
      !left.awaitsWallPictures
    )
      return pacer.lookAgain();
    if (left && this.settings.active && (arrival || !sameSpace)) pacer.dissolve(left, DOOR_FADE_MS);
    if (!sameSpace) this.controls.letGo();
    const entry = arrival ?? (sameSpace ? undefined : { at: 'entrance' as const });
    if (approach) {
      const stay = (this.stay = approach.finish());
      this.approach = null;
      stay.update(plan, entry ?? (left ? { at: 'pose', pose: left.walker.pose } : undefined));
      left?.dispose();
    } else {
      // A way that was begun and given up may be half on the GPU.
      if (this.approach?.isUploading) this.abandonApproach();
      left?.update(plan, entry);
    }
    pacer.spaceChanged();
  }

  private async prepare(space: Space): Promise<void> {
    // Used last, the present space's pictures are the last to be dropped.
    this.pictures.need(picturesOf(space), 'wall');
    if (this.stay) this.pictures.need(picturesOf(this.stay.plan.space), 'wall');
    const { plan, assembly } = await this.yard.fetch(space);
    if (this.over || this.awaited || this.stay?.canBecome(plan)) return;
    this.approachTo(plan, assembly);
    this.pacer.lookAgain();
  }

  private approachTo(plan: Plan, assembly: Generator<void, Plot>): Approach {
    const begun = this.approach?.plan;
    if (begun && !(begun.space.id === plan.space.id && haveOneStage(begun, plan)))
      this.abandonApproach();
    return (this.approach ??= new Approach(plan, this.begin(plan, assembly)));
  }

  private *begin(plan: Plan, assembly: Generator<void, Plot>): Generator<void, Stay> {
    return new Stay(plan, yield* assembly, this.screen, this.pictures, this);
  }

  private abandonApproach(): void {
    this.approach?.abandon();
    this.approach = null;
  }

  private goTo(station: Station | undefined, chooses: boolean): void {
    if (station) this.stay?.walker.goTo(station, chooses);
    this.setOff();
  }

  private setOff(): void {
    const destination = this.stay?.walker.destination;
    if (destination) this.stay?.needSharpPictures(destination);
    this.pacer.wake();
  }

  private intents(): Intents {
    const pick = (x: number, y: number) =>
      this.stay?.walker.ground.pick(this.stay.lensAt(this.stay.walker.pose), x, y);
    return {
      touch: () => {
        this.emit({ type: 'touched' });
        this.pacer.wake();
      },
      tap: (x, y) => {
        const target = pick(x, y);
        if (target && 'point' in target) this.stay?.walker.walkTo(target.point);
        this.goTo(target && 'station' in target ? target.station : undefined, true);
      },
      drag: (dx, dy) => {
        if (!this.stay) return;
        const { walker } = this.stay;
        walker.look(
          dx *
            Math.max(LEAST_TURN_A_SCREEN, 2 * Math.atan(this.stay.lensAt(walker.pose).halfWidth)),
          dy,
        );
        this.pacer.wake();
      },
      hover: (x, y) => 'station' in (pick(x, y) ?? {}),
      choose: () => this.goTo(this.stay?.walker.facing ?? undefined, true),
      step: by => this.send({ type: 'step', by }),
    };
  }
}

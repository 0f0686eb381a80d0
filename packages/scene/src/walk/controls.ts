import { clamp } from '../kit/maths';
import type { SceneSettings } from '../protocol';
import { Joystick } from './joystick';
import type { Steering } from './walker';

/** Points and distances are shares of the screen, from its top left. */
export interface Intents {
  /** Any use of the controls. */
  touch(): void;
  tap(x: number, y: number): void;
  drag(dx: number, dy: number): void;
  /** Whether there is something to choose under the mouse. */
  hover(x: number, y: number): boolean;
  choose(): void;
  step(by: 1 | -1): void;
}

/** By physical key, so that they lie the same on a French keyboard. */
const KEYS: Record<string, [keyof Steering, number] | undefined> = {
  KeyW: ['ahead', 1],
  ArrowUp: ['ahead', 1],
  KeyS: ['ahead', -1],
  ArrowDown: ['ahead', -1],
  KeyA: ['right', -1],
  KeyD: ['right', 1],
  KeyQ: ['turn', 1],
  ArrowLeft: ['turn', 1],
  KeyE: ['turn', -1],
  ArrowRight: ['turn', -1],
};
/** Generous, for a hand that shakes. */
const TAP_SLOP_PX = 14;
const TYPING = 'input, textarea, select, [contenteditable]';
const PRESSABLE = 'a, button, [role=button], [role=link], [role=switch], [role=tab]';

/** Keys, taps, drags and the joystick. */
export class Controls {
  private readonly held = new Set<string>();
  private readonly joystick: Joystick;
  private readonly stop = new AbortController();
  private pointer: { id: number; x: number; y: number; dragging: boolean } | null = null;
  private active = true;

  constructor(
    private readonly container: HTMLElement,
    private readonly canvas: HTMLElement,
    private readonly intents: Intents,
  ) {
    const options = { signal: this.stop.signal };
    this.joystick = new Joystick(container, options.signal, () => intents.touch());
    addEventListener('keydown', event => this.handleKey(event), options);
    addEventListener('keyup', event => this.held.delete(event.code), options);
    addEventListener('blur', () => this.held.clear(), options);
    canvas.onpointerdown = event => this.handlePress(event);
    canvas.onpointermove = event => this.handleMove(event);
    canvas.onpointerup = canvas.onpointercancel = event => this.handleRelease(event);
    // Else a tap's click would land on what it has just opened, and a flick would swallow the next tap.
    for (const type of ['touchmove', 'touchend'])
      container.addEventListener(
        type,
        event => event.cancelable && event.preventDefault(),
        options,
      );
    canvas.oncontextmenu = event => event.preventDefault();
  }

  /** The joystick turns and does not sidestep, so that one thumb is enough. */
  get steering(): Steering {
    const steering = { ahead: this.joystick.y, right: 0, turn: -this.joystick.x };
    for (const [axis, sign] of [...this.held].flatMap(code => (KEYS[code] ? [KEYS[code]] : [])))
      steering[axis] = clamp(steering[axis] + sign, -1, 1);
    return steering;
  }

  configure({ active, joystick }: SceneSettings): void {
    this.active = active;
    this.joystick.place(joystick);
    if (!active) this.letGo();
  }

  /** So that nobody strides on through the next space by the key that took them through its door. */
  letGo(): void {
    this.held.clear();
    this.joystick.release();
    this.pointer = null;
  }

  dispose(): void {
    this.stop.abort();
  }

  private handleKey(event: KeyboardEvent): void {
    const within = (selector: string) =>
      event.target instanceof Element && event.target.closest(selector);
    if (!this.active || event.ctrlKey || event.metaKey || event.altKey || within(TYPING)) return;
    const { code, repeat } = event;
    const chooses =
      (code === 'Enter' || code === 'NumpadEnter' || code === 'Space') && !within(PRESSABLE);
    const steps = code === 'PageDown' ? 1 : code === 'PageUp' ? -1 : 0;
    if (!KEYS[code] && !chooses && !steps) return;
    event.preventDefault();
    if (repeat) return;
    if (KEYS[code]) this.held.add(code);
    this.intents.touch();
    if (chooses) this.intents.choose();
    if (steps) this.intents.step(steps);
  }

  private handlePress({ pointerId, clientX, clientY, button }: PointerEvent): void {
    if (!this.active || button !== 0 || this.pointer) return;
    this.canvas.setPointerCapture(pointerId);
    this.pointer = { id: pointerId, x: clientX, y: clientY, dragging: false };
    this.intents.touch();
  }

  private handleMove(event: PointerEvent): void {
    const { pointer, canvas } = this;
    if (!pointer && this.active && event.pointerType === 'mouse')
      canvas.style.cursor = this.intents.hover(...this.shareOf(event)) ? 'pointer' : 'grab';
    if (pointer?.id !== event.pointerId) return;
    const [dx, dy] = [event.clientX - pointer.x, event.clientY - pointer.y];
    if (!pointer.dragging && Math.hypot(dx, dy) < TAP_SLOP_PX) return;
    Object.assign(pointer, { x: event.clientX, y: event.clientY, dragging: true });
    this.intents.drag(dx / canvas.clientWidth, dy / canvas.clientHeight);
  }

  private handleRelease(event: PointerEvent): void {
    if (this.pointer?.id !== event.pointerId) return;
    const tapped = !this.pointer.dragging && event.type === 'pointerup';
    this.pointer = null;
    if (!tapped) return;
    const [x, y] = this.shareOf(event);
    this.ripple(x, y);
    this.intents.tap(x, y);
  }

  private shareOf({ clientX, clientY }: PointerEvent): [number, number] {
    const { left, top, width, height } = this.canvas.getBoundingClientRect();
    return [(clientX - left) / width, (clientY - top) / height];
  }

  private ripple(x: number, y: number): void {
    const ring = document.createElement('div');
    ring.style.cssText = `position:absolute;left:${x * 100}%;top:${
      y * 100
    }%;width:56px;height:56px;margin:-31px;border:3px solid #fff;border-radius:50%;box-shadow:0 0 6px rgba(0,0,0,.4);pointer-events:none;opacity:0`;
    this.container.append(ring);
    ring.animate({ opacity: [0.9, 0] }, 450).onfinish = () => ring.remove();
  }
}

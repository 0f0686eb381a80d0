import { JOYSTICK_SIZE_PX, type SceneSettings } from '../protocol';

const KNOB_PX = 52;
const TRAVEL_PX = (JOYSTICK_SIZE_PX - KNOB_PX) / 2 + 8;
/** A resting thumb trembles. */
const DEAD_ZONE = 0.18;

const disc = (size: number, style: string): HTMLElement => {
  const element = document.createElement('div');
  element.style.cssText = `position:absolute;box-sizing:border-box;width:${size}px;height:${size}px;border-radius:50%;${style}`;
  return element;
};

/** It lives in the scene's own page, so that a thumb's moves never cross the WebView bridge. */
export class Joystick {
  /** Each from -1 to 1, rightwards and upwards. */
  x = 0;
  y = 0;
  private readonly base = disc(
    JOYSTICK_SIZE_PX,
    'display:none;touch-action:none;background:rgba(38,36,34,.32);border:2px solid rgba(255,255,255,.7)',
  );
  private readonly knob = disc(
    KNOB_PX,
    'inset:0;margin:auto;pointer-events:none;background:rgba(255,248,240,.9);box-shadow:0 2px 8px rgba(0,0,0,.3)',
  );

  constructor(container: HTMLElement, signal: AbortSignal, onEngage: () => void) {
    const { base } = this;
    base.dataset.testid = 'joystick';
    base.append(this.knob);
    container.append(base);
    signal.addEventListener('abort', () => base.remove());
    const follow = ({ pointerId, clientX, clientY }: PointerEvent) => {
      if (!base.hasPointerCapture(pointerId)) return;
      const { left, top, width, height } = base.getBoundingClientRect();
      const wasIdle = !this.x && !this.y;
      this.tilt((clientX - left - width / 2) / TRAVEL_PX, (top + height / 2 - clientY) / TRAVEL_PX);
      if (wasIdle) onEngage();
    };
    base.onpointerdown = event => {
      base.setPointerCapture(event.pointerId);
      follow(event);
    };
    base.onpointermove = follow;
    base.onpointerup = base.onpointercancel = () => this.release();
  }

  place(at: SceneSettings['joystick']): void {
    Object.assign(
      this.base.style,
      at
        ? { display: 'block', left: `${at.left}px`, bottom: `${at.bottom}px` }
        : { display: 'none' },
    );
    if (!at) this.release();
  }

  release(): void {
    this.tilt(0, 0);
  }

  private tilt(x: number, y: number): void {
    const limit = Math.max(1, Math.hypot(x, y));
    const live = (value: number) =>
      (Math.sign(value) * Math.max(0, Math.abs(value / limit) - DEAD_ZONE)) / (1 - DEAD_ZONE);
    [this.x, this.y] = [live(x), live(y)];
    this.knob.style.transform = `translate(${(x / limit) * TRAVEL_PX}px,${
      (-y / limit) * TRAVEL_PX
    }px)`;
  }
}

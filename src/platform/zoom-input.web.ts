import type { Point } from './zoom-types';

const DOUBLING_WHEEL_PX = 300;
const KEY_STEP_PX = 80;
const ARROWS: Record<string, Point | undefined> = {
  ArrowLeft: { x: KEY_STEP_PX, y: 0 },
  ArrowRight: { x: -KEY_STEP_PX, y: 0 },
  ArrowUp: { x: 0, y: KEY_STEP_PX },
  ArrowDown: { x: 0, y: -KEY_STEP_PX },
};

export function wheelAndKeyProps(
  onZoom: (factor: number, at: Point) => void,
  onPan: (by: Point) => void,
): object {
  return {
    onWheel: ({ deltaY, pageX, pageY }: WheelEvent) =>
      onZoom(2 ** (-deltaY / DOUBLING_WHEEL_PX), { x: pageX, y: pageY }),
    onKeyDown({ key }: KeyboardEvent) {
      const step = ARROWS[key];
      if (step) onPan(step);
    },
  };
}

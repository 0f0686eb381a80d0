import type { Point } from './zoom-types';

/** A phone has neither wheel nor keys. */
export function wheelAndKeyProps(
  _onZoom: (factor: number, at: Point) => void,
  _onPan: (by: Point) => void,
): object {
  return {};
}

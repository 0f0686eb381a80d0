// Where the app's own views go, by a picture in the scene.
import type { Studied } from '@palace/scene/protocol';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function boxAround(corners: Studied['corners']): Box {
  const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/**
 * The transform, about its middle, that lays `boxAround` on a picture that hangs upright. The lens
 * never tilts, so the picture's sides stay upright on the screen, and the nearer one is the taller.
 */
export function matrixOnto(corners: Studied['corners']): number[] {
  const { top, width, height } = boxAround(corners);
  const [bottomLeft, bottomRight, topRight, topLeft] = corners.map(([, y]) => y - top - height / 2);
  const [leftSide, rightSide] = [bottomLeft - topLeft, bottomRight - topRight];
  const lean = (leftSide - rightSide) / (leftSide + rightSide);
  const leftMiddle = ((bottomLeft + topLeft) / 2) * (1 - lean);
  const rightMiddle = ((bottomRight + topRight) / 2) * (1 + lean);
  return [
    [1, (rightMiddle - leftMiddle) / width, 0, (2 * lean) / width],
    [0, (leftSide * (1 - lean)) / height, 0, 0],
    [0, 0, 1, 0],
    [(lean * width) / 2, (leftMiddle + rightMiddle) / 2, 0, 1],
  ].flat();
}

const GAP_PX = 24;
const WIDEST_PX = 520;
const NARROWEST_BESIDE_PX = 260;
const AMPLE_ABOVE_PX = 200;

/** The free room above a picture, where it hides no neighbour, or on a low screen beside it. */
export function roomBy(picture: Box, free: Box): Box & { side: 'right' | 'above' } {
  const left = picture.left + picture.width * 1.2 + GAP_PX;
  const beside = free.left + free.width - left;
  const above = picture.top - GAP_PX - free.top;
  if (above < AMPLE_ABOVE_PX && beside >= NARROWEST_BESIDE_PX)
    return { ...free, side: 'right', left, width: Math.min(beside, WIDEST_PX) };
  const width = Math.min(free.width, WIDEST_PX);
  return {
    side: 'above',
    left: free.left + (free.width - width) / 2,
    top: free.top,
    width,
    height: above,
  };
}

export interface Shape {
  width: number;
  height: number;
}

/** For pixels that are `pixelWidth` times as wide as tall. The picture is stretched, never squeezed. */
export const inSquarePixels = ({ width, height }: Shape, pixelWidth: number): Shape => ({
  width: Math.round(width * Math.max(1, pixelWidth)),
  height: Math.round(height / Math.min(1, pixelWidth)),
});

/** Shrunk until its long side fits, and never enlarged. */
export function within({ width, height }: Shape, sidePx: number): Shape {
  const factor = Math.min(1, sidePx / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * factor));
  return { width: scaled(width), height: scaled(height) };
}

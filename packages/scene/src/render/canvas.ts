import type { Size } from '../kit/chart';

/** Kept off the GPU, since each is drawn once and then read. */
export function blankCanvas({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
    { willReadFrequently: true },
  );
  if (!canvas) throw new Error('There is no memory left for a canvas');
  return canvas;
}

export async function fetchBitmap(url: string, options?: ImageBitmapOptions): Promise<ImageBitmap> {
  const response = await fetch(url);
  if (response.status !== 200) throw new Error(`A picture answered with ${response.status}`);
  return createImageBitmap(await response.blob(), options);
}

import { blankCanvas, fetchBitmap } from '../render/canvas';
import type { Lightmap } from './lightmap';

const FILES = import.meta.glob<string>('../**/baked/*.{jpg,png}', {
  eager: true,
  query: '?url',
  import: 'default',
});
const LAYOUTS = import.meta.glob<number>('../**/baked/*.json', { eager: true, import: 'layout' });

export interface Bake {
  lightmap: Lightmap;
  /** The `layoutHash` of the building that it was baked for. */
  layout: number;
}

async function readPixels(file: string): Promise<ImageData> {
  const bitmap = await fetchBitmap(FILES[`../${file}`], { colorSpaceConversion: 'none' });
  const canvas = blankCanvas(bitmap);
  canvas.drawImage(bitmap, 0, 0);
  bitmap.close();
  return canvas.getImageData(0, 0, canvas.canvas.width, canvas.canvas.height);
}

export async function fetchBake(name: string): Promise<Bake> {
  const [{ data, width, height }, sun] = await Promise.all([
    readPixels(`${name}-light.jpg`),
    readPixels(`${name}-sun.png`),
  ]);
  const visibility = sun.data;
  for (let at = 0; at < data.length; at += 4) data[at + 3] = visibility[at];
  return {
    lightmap: { width, height, bytes: new Uint8Array(data.buffer) },
    layout: LAYOUTS[`../${name}.json`],
  };
}

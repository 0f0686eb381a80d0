import type { PickedFile } from './files';
import type { Shape } from './locker-types';

/** A browser may never answer about a video, as in a hidden tab. */
const VIDEO_PATIENCE_MS = 3000;
const HEADER_BYTES = 128 * 1024;

type Drawable = Shape & { source: CanvasImageSource };

function load<Result>(file: PickedFile, use: (drawable: Drawable) => Result): Promise<Result> {
  const uri = URL.createObjectURL(file.blob as Blob);
  const source = document.createElement(file.kind === 'video' ? 'video' : 'img');
  return new Promise<Shape>((resolve, reject) => {
    source.onerror = reject;
    if (source instanceof HTMLImageElement) {
      source.onload = () => resolve({ width: source.naturalWidth, height: source.naturalHeight });
    } else {
      Object.assign(source, { muted: true, playsInline: true, preload: 'auto' });
      source.onloadeddata = () => resolve({ width: source.videoWidth, height: source.videoHeight });
      setTimeout(reject, VIDEO_PATIENCE_MS);
    }
    source.src = uri;
  })
    .then(shape => (shape.width ? use({ ...shape, source }) : Promise.reject(new Error('Blank'))))
    .finally(() => {
      source.removeAttribute('src');
      // Only this makes a browser let go of a video's decoder.
      if (source instanceof HTMLVideoElement) source.load();
      URL.revokeObjectURL(uri);
    });
}

/** Upright. It rejects where the browser can't read the file. */
export function measure(file: PickedFile): Promise<Shape> {
  const shapeOf = (blob?: Blob): Promise<Shape> =>
    load({ ...file, blob }, ({ width, height }) => ({ width, height }));
  // A browser holds on to what it has loaded for a while, which for a shoebox is hundreds of files.
  return file.kind === 'photo'
    ? shapeOf(file.blob?.slice(0, HEADER_BYTES)).catch(() => shapeOf(file.blob))
    : shapeOf(file.blob);
}

/** An upright copy, or a video's first frame. It rejects where the browser can't read the file. */
export async function smallCopy(file: PickedFile, sidePx: number): Promise<string> {
  const canvas = document.createElement('canvas');
  await load(file, ({ source, width, height }) => {
    const scale = Math.min(1, sidePx / Math.max(width, height));
    canvas.width = Math.ceil(width * scale);
    canvas.height = Math.ceil(height * scale);
    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.drawImage(source, 0, 0, canvas.width, canvas.height);
  });
  const copy = await new Promise<Blob | null>(done => canvas.toBlob(done, 'image/jpeg', 0.85));
  // Safari counts a canvas's pixels against a limit until it is emptied.
  canvas.width = 0;
  return URL.createObjectURL(copy as Blob);
}

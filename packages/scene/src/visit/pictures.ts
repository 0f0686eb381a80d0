import type { PictureSize, SceneEvent } from '../protocol';
import { fetchBitmap } from '../render/canvas';

/** How many decoded pictures of each size are kept: three rooms' worth for the walls. */
const KEPT = { wall: 120, near: 10, full: 1 };

/** Decoded pictures, asked for from the host and kept for a while. */
export class Pictures {
  /** In order of use. Undefined while awaited; null if it could not be had. */
  private readonly held: Record<PictureSize, Map<string, ImageBitmap | null | undefined>> = {
    wall: new Map(),
    near: new Map(),
    full: new Map(),
  };

  constructor(
    private readonly emit: (event: SceneEvent) => void,
    private readonly onArrival: (size: PictureSize) => void,
  ) {}

  get(picture: string, size: PictureSize): ImageBitmap | null | undefined {
    return this.held[size].get(picture);
  }

  awaits(picture: string, size: PictureSize): boolean {
    return this.held[size].has(picture) && this.get(picture, size) === undefined;
  }

  /** Those that could not be had are asked for again when they are next needed. */
  forgetFailures(): void {
    for (const held of Object.values(this.held))
      held.forEach((bitmap, picture) => bitmap === null && held.delete(picture));
  }

  need(pictures: string[], size: PictureSize): void {
    const held = this.held[size];
    const missing = pictures.filter(picture => !held.has(picture));
    for (const picture of pictures) {
      const bitmap = missing.includes(picture) ? undefined : held.get(picture);
      held.delete(picture);
      held.set(picture, bitmap);
    }
    for (const [picture, bitmap] of [...held].slice(0, -KEPT[size])) {
      bitmap?.close();
      held.delete(picture);
    }
    if (missing.length) this.emit({ type: 'need-pictures', pictures: [...new Set(missing)], size });
  }

  async receive(picture: string, size: PictureSize, url: string | null): Promise<void> {
    const bitmap = url ? await fetchBitmap(url).catch(() => null) : null;
    if (!this.awaits(picture, size)) return bitmap?.close();
    this.held[size].set(picture, bitmap);
    this.onArrival(size);
  }

  dispose(): void {
    for (const held of Object.values(this.held)) {
      held.forEach(bitmap => bitmap?.close());
      held.clear();
    }
  }
}

import potpack from 'potpack';
import { CanvasTexture, LinearMipmapNearestFilter, type Texture } from 'three';

import type { Size } from '../kit/chart';
import { blankCanvas } from './canvas';
import { filtered } from './textures';

export interface SheetItem extends Size {
  key: string;
  /** What it is drawn from, where that can change under one key. */
  source?: string;
  /** With the origin at the item's top left. It may spill over its edges by SHEET_PADDING. */
  draw(canvas: CanvasRenderingContext2D): void;
}

/** Many pictures in one texture, so that they take one draw call. */
export interface Sheet {
  texture: Texture;
  /** Left, top, width and height, from 0 to 1. */
  cells: Map<string, number[]>;
}

export const SHEET_PADDING = 4;

export function paintSheet(items: SheetItem[]): Sheet {
  const boxes = items.map(item => ({
    item,
    w: item.width + 2 * SHEET_PADDING,
    h: item.height + 2 * SHEET_PADDING,
    x: 0,
    y: 0,
  }));
  const { w, h } = potpack(boxes);
  const canvas = blankCanvas({ width: w || 1, height: h || 1 });
  const cells = new Map<string, number[]>();
  for (const { item, x, y } of boxes) {
    canvas.setTransform(1, 0, 0, 1, x + SHEET_PADDING, y + SHEET_PADDING);
    item.draw(canvas);
    cells.set(item.key, [
      (x + SHEET_PADDING) / w,
      (y + SHEET_PADDING) / h,
      item.width / w,
      item.height / h,
    ]);
  }
  return {
    texture: filtered(new CanvasTexture(canvas.canvas), true, {
      minFilter: LinearMipmapNearestFilter,
      premultiplyAlpha: true,
    }),
    cells,
  };
}

/** A picture at its true shape, with no side longer than `side`. */
export function pictureItem(key: string, bitmap: ImageBitmap, side: number): SheetItem {
  const scale = Math.min(1, side / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(pixels =>
    Math.max(1, Math.round(pixels * scale)),
  );
  return {
    key,
    width,
    height,
    draw(canvas) {
      // A slightly larger copy beneath keeps the neighbours' colours out of its edges.
      canvas.imageSmoothingQuality = 'low';
      canvas.drawImage(
        bitmap,
        -SHEET_PADDING,
        -SHEET_PADDING,
        width + 2 * SHEET_PADDING,
        height + 2 * SHEET_PADDING,
      );
      canvas.imageSmoothingQuality = 'high';
      canvas.drawImage(bitmap, 0, 0, width, height);
    },
  };
}

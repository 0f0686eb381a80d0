import potpack from 'potpack';
import { LinearMipmapNearestFilter, type Texture } from 'three';

import type { Size } from '../kit/chart';
import { blankCanvas } from './canvas';
import { canvasTexture, filtered } from './textures';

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
    texture: filtered(canvasTexture(canvas), true, {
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
      // Its edges, drawn out over the padding, keep the neighbours' colours away.
      const [pad, wide, high] = [SHEET_PADDING, bitmap.width, bitmap.height];
      canvas.imageSmoothingQuality = 'low';
      canvas.drawImage(bitmap, 0, 0, wide, 1, -pad, -pad, width + 2 * pad, pad);
      canvas.drawImage(bitmap, 0, high - 1, wide, 1, -pad, height, width + 2 * pad, pad);
      canvas.drawImage(bitmap, 0, 0, 1, high, -pad, 0, pad, height);
      canvas.drawImage(bitmap, wide - 1, 0, 1, high, width, 0, pad, height);
      if (scale < 1) canvas.imageSmoothingQuality = 'high';
      canvas.drawImage(bitmap, 0, 0, width, height);
    },
  };
}

// The textures that are made at load.
import {
  CanvasTexture,
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  RedFormat,
  RepeatWrapping,
  type Texture,
} from 'three';

import { ownsCell, type Size } from '../kit/chart';
import { VIEW_SIZE, type View } from '../kit/design';
import { castsStencil } from '../kit/materials';
import { dot, lerp, seeded, vec3At, type Vec2 } from '../kit/maths';
import type { Building } from '../space/building';
import { blankCanvas } from './canvas';

export function filtered<T extends Texture>(
  texture: T,
  mipmaps: boolean,
  extra?: Partial<Texture>,
): T {
  return Object.assign(
    texture,
    {
      magFilter: LinearFilter,
      minFilter: mipmaps ? LinearMipmapLinearFilter : LinearFilter,
      generateMipmaps: mipmaps,
      flipY: false,
      needsUpdate: true,
    },
    extra,
  );
}

export const byteTexture = (bytes: Uint8Array, { width, height }: Size): DataTexture =>
  filtered(new DataTexture(bytes, width, height), false);

export function canvasTexture(canvas: CanvasRenderingContext2D): CanvasTexture {
  // A canvas puts its drawing off until it is read, which would be at the upload.
  canvas.getImageData(0, 0, 1, 1);
  return new CanvasTexture(canvas.canvas);
}

export function viewTexture(view: View): Texture {
  const canvas = blankCanvas(VIEW_SIZE);
  view.paint(canvas);
  return filtered(canvasTexture(canvas), false, { wrapS: RepeatWrapping });
}

const NOISE_SIDE = 256;
let noiseBytes: Uint8Array | undefined;

function makeNoise(): Uint8Array {
  const lattice = Float32Array.from({ length: NOISE_SIDE ** 2 }, seeded(1));
  const octave = (x: number, y: number, cells: number) => {
    const px = (x * cells) / NOISE_SIDE,
      py = (y * cells) / NOISE_SIDE;
    const i = px | 0,
      j = py | 0,
      nextI = (i + 1) % cells;
    const u = px - i,
      v = py - j,
      smoothU = u * u * (3 - 2 * u);
    const low = (j + cells) * NOISE_SIDE,
      high = (((j + 1) % cells) + cells) * NOISE_SIDE;
    return lerp(
      lerp(lattice[low + i], lattice[low + nextI], smoothU),
      lerp(lattice[high + i], lattice[high + nextI], smoothU),
      v * v * (3 - 2 * v),
    );
  };
  const bytes = new Uint8Array(NOISE_SIDE ** 2 * 4);
  for (let at = 0; at < NOISE_SIDE ** 2; at++) {
    const x = at % NOISE_SIDE,
      y = (at / NOISE_SIDE) | 0;
    const medium = octave(x, y, 16),
      fine = octave(x, y, 32),
      finest = octave(x, y, 64);
    const soft =
      octave(x, y, 4) * 0.42 + octave(x, y, 8) * 0.28 + medium * 0.16 + fine * 0.09 + finest * 0.05;
    bytes[at * 4] = soft * 255;
    bytes[at * 4 + 1] = (medium * 0.25 + fine * 0.25 + finest * 0.3 + lattice[at] * 0.2) * 255;
    bytes[at * 4 + 2] = Math.min(1, Math.abs(soft - 0.5) * 9) ** 0.5 * 130 + medium * 90;
    bytes[at * 4 + 3] = finest * 255;
  }
  return bytes;
}

export function noiseTexture(): Texture {
  noiseBytes ??= makeNoise();
  return filtered(new DataTexture(noiseBytes, NOISE_SIDE, NOISE_SIDE), true, {
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
    anisotropy: 4,
  });
}

const STENCIL_TEXEL = 0.02;
const STENCIL_MAX_SIDE = 2048;

/** The glazing bars flattened along the sun onto the floor's plane: crisp sun patches without a shadow map. */
export function sunStencil({ kit, setting, bays }: Building): {
  texture: Texture;
  bounds: number[];
} {
  const sun = setting.daylight.sun.direction;
  const flattened = (vertex: number): Vec2 => {
    const [x, y, z] = vec3At(kit.position, vertex * 3);
    return [
      x - (sun[0] * y) / sun[1],
      z + kit.normal[vertex * 4 + 3] * (bays?.length ?? 0) - (sun[2] * y) / sun[1],
    ];
  };
  const shadows: Vec2[][][] = [];
  let [x0, z0, x1, z1] = [0, 0, 0, 0];
  for (const { firstIndex, endIndex } of kit.charts.filter(
    chart => ownsCell(chart) && castsStencil(chart.material),
  )) {
    const triangles: Vec2[][] = [];
    for (let i = firstIndex; i < endIndex; i += 3) {
      if (dot(vec3At(kit.normal, kit.index[i] * 4), sun) > 0)
        triangles.push(kit.index.slice(i, i + 3).map(flattened));
    }
    for (const [x, z] of triangles.flat())
      [x0, z0, x1, z1] = [Math.min(x0, x), Math.min(z0, z), Math.max(x1, x), Math.max(z1, z)];
    shadows.push(triangles);
  }
  const bounds = [x0 - 0.1, z0 - 0.1, x1 - x0 + 0.2, z1 - z0 + 0.2];
  const [width, height] = bounds
    .slice(2)
    .map(side => Math.min(STENCIL_MAX_SIDE, Math.ceil(side / STENCIL_TEXEL)));
  const canvas = blankCanvas({ width, height });
  canvas.fillRect(0, 0, width, height);
  canvas.scale(width / bounds[2], height / bounds[3]);
  canvas.translate(-bounds[0], -bounds[1]);
  // Adding coverage leaves no seam between a bar's faces.
  Object.assign(canvas, { fillStyle: '#fff', globalCompositeOperation: 'lighter' });
  for (const triangles of shadows) {
    canvas.beginPath();
    for (const corners of triangles)
      corners.forEach(([x, z], i) => (i ? canvas.lineTo(x, z) : canvas.moveTo(x, z)));
    canvas.fill();
  }
  return {
    texture: filtered(canvasTexture(canvas), false, { format: RedFormat }),
    bounds,
  };
}

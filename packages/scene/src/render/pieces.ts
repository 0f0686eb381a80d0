// Cuts a kit into pieces (a quad, a leaf, a small turned thing), each with up to three levels of detail.
import type { Chart } from '../kit/chart';
import type { Kit } from '../kit/kit';
import { FINISHES, FIRST_OWN_PATTERN, isMetal } from '../kit/materials';
import { distance, vec3At } from '../kit/maths';
import { LEAF_AS_DIAMOND, LEAF_AS_TRIANGLE } from '../kit/surfaces';

/** The walking frame's shaders, cheapest first. */
export const [BY_VERTEX, BY_ATLAS, AS_MIRROR] = [0, 1, 2];
export const PASS_COUNT = 3;
export const [FLAT, LEAF, ROUND] = [0, 1, 2];

export interface Piece {
  shape: number;
  pass: number;
  x: number;
  y: number;
  z: number;
  radius: number;
  normalX: number;
  normalY: number;
  normalZ: number;
  area: number;
  /** Of a round piece: about its diameter. */
  girth: number;
  /** It is left out when it covers fewer pixels than this... */
  minPixels: number;
  /** ...and gives up its pattern below this. */
  patternPixels: number;
  /** Where each level starts in `indices`, finest first, and where the last one ends. */
  levels: number[];
}

export interface Pieces {
  list: Piece[];
  indices: Uint32Array;
}

const MIN_PIXELS = 4;
const PATTERN_PIXELS = { strong: 40, faint: 200 };

/** Whether a surface needs the atlas, or its vertices' colours will do. */
export function needsPrinting(chart: Chart, sunny: boolean): boolean {
  const { material, context, cell } = chart;
  if (context.layer === 'floor') return true;
  if (
    context.probe ||
    context.foliage ||
    isMetal(material) ||
    material.finish === FINISHES.glow ||
    chart.firstVertex === chart.endVertex
  )
    return false;
  const plain = !material.finish.printTexel || Math.min(chart.lengthU, chart.lengthV) < 0.04;
  const coarse =
    material.single || (cell.texelsU <= chart.columns + 1 && cell.texelsV <= chart.rows + 1);
  return !plain || !coarse || (sunny && !material.single);
}

function measure(
  position: Float32Array,
  indices: number[],
  from: number,
): Pick<Piece, 'x' | 'y' | 'z' | 'radius' | 'normalX' | 'normalY' | 'normalZ' | 'area'> {
  let [x0, y0, z0, x1, y1, z1] = [1e9, 1e9, 1e9, -1e9, -1e9, -1e9];
  let [sumX, sumY, sumZ, area] = [0, 0, 0, 0];
  for (let i = from; i < indices.length; i++) {
    const a = indices[i] * 3;
    x0 = Math.min(x0, position[a]);
    x1 = Math.max(x1, position[a]);
    y0 = Math.min(y0, position[a + 1]);
    y1 = Math.max(y1, position[a + 1]);
    z0 = Math.min(z0, position[a + 2]);
    z1 = Math.max(z1, position[a + 2]);
    if ((i - from) % 3) continue;
    const b = indices[i + 1] * 3,
      c = indices[i + 2] * 3;
    const ux = position[b] - position[a],
      uy = position[b + 1] - position[a + 1],
      uz = position[b + 2] - position[a + 2];
    const vx = position[c] - position[a],
      vy = position[c + 1] - position[a + 1],
      vz = position[c + 2] - position[a + 2];
    const x = uy * vz - uz * vy,
      y = uz * vx - ux * vz,
      z = ux * vy - uy * vx;
    sumX += x;
    sumY += y;
    sumZ += z;
    area += Math.sqrt(x * x + y * y + z * z) / 2;
  }
  const size = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ) || 1;
  const radius = Math.sqrt((x1 - x0) ** 2 + (y1 - y0) ** 2 + (z1 - z0) ** 2) / 2;
  return {
    x: (x0 + x1) / 2,
    y: (y0 + y1) / 2,
    z: (z0 + z1) / 2,
    radius,
    normalX: sumX / size,
    normalY: sumY / size,
    normalZ: sumZ / size,
    area,
  };
}

/** The chart's own vertices, with rows and columns left out. */
function coarsened(
  { position }: Kit,
  { firstVertex, columns, rows }: Chart,
  keptColumns: number,
  keptRows: number,
): number[] {
  const indices: number[] = [];
  const rowStart = (j: number) => firstVertex + Math.round((j * rows) / keptRows) * (columns + 1);
  for (let j = 0; j < keptRows; j++) {
    for (let i = 0; i < keptColumns; i++) {
      const [left, right] = [
        Math.round((i * columns) / keptColumns),
        Math.round(((i + 1) * columns) / keptColumns),
      ];
      const [low, high] = [rowStart(j), rowStart(j + 1)];
      const offThePole = (row: number) =>
        distance(vec3At(position, (row + left) * 3), vec3At(position, (row + right) * 3)) > 1e-5;
      if (offThePole(low)) indices.push(low + left, low + right, high + right);
      if (offThePole(high)) indices.push(low + left, high + right, high + left);
    }
  }
  return indices;
}

/** `printed` holds the charts that are in the atlas, each with whether the sun falls on it. */
export function cutIntoPieces(
  kit: Kit,
  printed: Map<Chart, boolean>,
  polishedFloor: boolean,
): Pieces {
  const list: Piece[] = [];
  const indices: number[] = [];
  for (const chart of kit.charts) {
    if (chart.drawn === 'resting' || chart.firstIndex === chart.endIndex) continue;
    const { material, columns, rows } = chart;
    const sunny = printed.get(chart.twin ?? chart);
    const isFloor = chart.context.layer === 'floor';
    const pass = sunny === undefined ? BY_VERTEX : isFloor && polishedFloor ? AS_MIRROR : BY_ATLAS;
    const strong = sunny || (material.finish.printTexel && material.finish !== FINISHES.wood);

    const cut = (shape: number, from: number, to: number): Piece => {
      const start = indices.length;
      for (let i = from; i < to; i++) indices.push(kit.index[i]);
      const extent = measure(kit.position, indices, start);
      // Leaving out part of a skin would show a hole, and part of a strip a gap.
      const minPixels =
        shape === LEAF || (shape === FLAT && rows > 1) || isFloor
          ? 0
          : shape === FLAT && columns > 1
          ? MIN_PIXELS / 2
          : MIN_PIXELS;
      const keepsPattern = isFloor || (material.finish.id >= FIRST_OWN_PATTERN && rows > 1);
      const patternPixels = keepsPattern
        ? 0
        : strong || extent.radius > 0.7
        ? PATTERN_PIXELS.strong
        : PATTERN_PIXELS.faint;
      const piece = {
        shape,
        pass,
        girth: 0,
        minPixels,
        patternPixels,
        levels: [start, indices.length],
        ...extent,
      };
      list.push(piece);
      return piece;
    };
    const addLevel = (piece: Piece, level: number[]) => piece.levels.push(indices.push(...level));

    if (material.finish === FINISHES.leaf) {
      const piece = cut(LEAF, chart.firstIndex, chart.endIndex);
      // A near leaf has both sides; the others are turned to face the camera.
      piece.levels[1] = indices.push(...indices.slice(piece.levels[0]).reverse());
      for (const level of [LEAF_AS_DIAMOND, LEAF_AS_TRIANGLE])
        addLevel(
          piece,
          level.map(corner => chart.firstVertex + corner),
        );
    } else if (chart.closed && columns > 3 && chart.lengthU < 1.2) {
      const piece = cut(ROUND, chart.firstIndex, chart.endIndex);
      piece.girth =
        Math.max(chart.lengthU / Math.PI, Math.min(chart.lengthV, 0.4) / 4) *
        (columns > 14 ? 1 : 1.5);
      // A long curved tube keeps its bends.
      const bends = Math.min(rows, Math.round(chart.lengthV / 0.7));
      const squat = material.single || chart.lengthV < chart.lengthU;
      addLevel(
        piece,
        coarsened(
          kit,
          chart,
          Math.max(Math.min(columns, 5), columns >> 1),
          rows < 4 ? rows : Math.max(3, rows >> 1, bends),
        ),
      );
      addLevel(
        piece,
        coarsened(
          kit,
          chart,
          material.single ? 4 : 3,
          squat ? Math.min(2, rows) : Math.max(rows > 4 ? 2 : 1, bends),
        ),
      );
    } else if (chart.plane) cut(FLAT, chart.firstIndex, chart.endIndex);
    else for (let i = chart.firstIndex; i < chart.endIndex; i += 6) cut(FLAT, i, i + 6);
  }
  return { list, indices: Uint32Array.from(indices) };
}

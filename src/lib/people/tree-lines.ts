import type { Point } from '@/platform/zoom-types';

import { append, type Kin } from './households';
import { CARD_PX, mean, PITCH_PX, type Places, ROW_GAP_PX } from './tree-places';

/** As SVG paths. Lines run to the middle of a card, which covers their ends. */
export interface TreeLines {
  descent: string;
  partners: string;
  siblings: string;
  /** Between two partners. */
  rings: Point[];
}

/** A level line in the gap above a row, with an upright one from it to each of its ends. */
interface Comb {
  kind: Exclude<keyof TreeLines, 'rings'>;
  rowY: number;
  ends: Point[];
}

const ROW_PITCH_PX = CARD_PX.height + ROW_GAP_PX;
const BESIDE_PX = 18;

const leftOf = ({ ends }: Comb): number => Math.min(...ends.map(({ x }) => x));
const rightOf = ({ ends }: Comb): number => Math.max(...ends.map(({ x }) => x));

/** Combs that overlap get a height each, so that two families' lines never read as one. */
function drawGap(combs: Comb[], lines: TreeLines): void {
  const laneEnds: number[] = [];
  // A comb that leaves to the left must pass over those further right, and the other way round.
  const leans = ({ ends }: Comb): number => mean(ends.map(({ x }) => x)) - ends[0].x;
  const lanes = combs
    .sort((a, b) => leftOf(a) - leftOf(b))
    .map(comb => {
      const free = laneEnds.findIndex(end => end + BESIDE_PX < leftOf(comb));
      const lane = free < 0 ? laneEnds.length : free;
      laneEnds[lane] = rightOf(comb);
      return lane;
    });
  const isTurned = mean(combs.map(leans)) > 0;
  combs.forEach((comb, index) => {
    const lane = isTurned ? laneEnds.length - 1 - lanes[index] : lanes[index];
    const gapTop = comb.rowY - CARD_PX.height / 2 - ROW_GAP_PX;
    const level = gapTop + (ROW_GAP_PX * (lane + 1)) / (laneEnds.length + 1);
    const teeth = comb.ends.map(({ x, y }) => `M${x} ${level}V${y}`).join('');
    lines[comb.kind] += `M${leftOf(comb)} ${level}H${rightOf(comb)}${teeth}`;
  });
}

export function drawLines({ unions, siblings }: Kin, { centres, passes }: Places): TreeLines {
  const lines: TreeLines = { descent: '', partners: '', siblings: '', rings: [] };
  const gaps = new Map<string, Comb[]>();
  const add = (comb: Comb): void => append(gaps, String(comb.rowY), comb);
  const centreOf = (id: string): Point => centres.get(id) ?? { x: 0, y: 0 };
  const drops = new Map<string, number>();

  /** Each line that leaves one card does so at a place of its own. */
  function dropFrom(id: string): Point {
    const count = drops.get(id) ?? 0;
    drops.set(id, count + 1);
    return { ...centreOf(id), x: centreOf(id).x + (count % 4) * BESIDE_PX };
  }

  for (const { parents, children, arePartners } of unions) {
    const [first, second = first] = parents.map(centreOf);
    const isCouple = arePartners && Math.abs(first.x - second.x) < PITCH_PX + 1;
    const ring = { x: (first.x + second.x) / 2, y: first.y };
    const ends = isCouple ? [ring] : parents.map(dropFrom);
    const rowY = first.y + ROW_PITCH_PX;
    if (isCouple) {
      lines.partners += `M${first.x} ${first.y}H${second.x}`;
      lines.rings.push(ring);
    }
    for (const child of children) {
      const stops = [...(passes.get(child) ?? []), centreOf(child)];
      // A card is wide enough to be met off its middle, which spares the line a kink.
      const isBelow = stops.length === 1 && Math.abs(stops[0].x - ends[0].x) < 2 * BESIDE_PX;
      ends.push(isBelow ? { ...stops[0], x: ends[0].x } : stops[0]);
      stops
        .slice(1)
        .forEach((stop, index) =>
          add({ kind: 'descent', rowY: stop.y, ends: [stops[index], stop] }),
        );
    }
    if (ends.length > 1)
      add({ kind: arePartners && !isCouple ? 'partners' : 'descent', rowY, ends });
  }
  for (const pair of siblings) {
    const ends = pair.map(centreOf).map(({ x, y }) => ({ x: x - 2 * BESIDE_PX, y }));
    add({ kind: 'siblings', rowY: Math.min(...ends.map(({ y }) => y)), ends });
  }
  gaps.forEach(combs => drawGap(combs, lines));
  return lines;
}

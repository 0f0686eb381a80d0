import { graphlib, layout } from '@dagrejs/dagre';

import type { Point } from '@/platform/zoom-types';

import type { Kin } from './households';

// All sizes are at the usual text size, before any zoom.
export const CARD_PX = { width: 160, height: 160 };
export const PARTNER_GAP_PX = 28;
export const ROW_GAP_PX = 72;
export const PITCH_PX = CARD_PX.width + PARTNER_GAP_PX;
const HOUSEHOLD_GAP_PX = 36;

export interface Places {
  /** The middle of each person's card. */
  centres: Map<string, Point>;
  /** Where the line to a child passes the rows between them and their parents. */
  passes: Map<string, Point[]>;
}

export const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** dagre places whole households, so each is then turned the way that keeps its lines shortest. */
function turnHouseholds({ households, unions, siblings }: Kin, centres: Map<string, Point>): void {
  const xOf = (id: string): number => centres.get(id)?.x ?? 0;
  const ties = [
    ...unions.flatMap(({ parents, children }) => children.map(child => [child, ...parents])),
    ...siblings,
  ];
  for (const members of households.filter(each => each.length > 1)) {
    const ours = ties.filter(tie => tie.some(id => members.includes(id)));
    const strain = (): number =>
      mean(ours.map(([one, ...others]) => (xOf(one) - mean(others.map(xOf))) ** 2));
    const middle = mean(members.map(xOf));
    const turn = (): void =>
      members.forEach(id => Object.assign(centres.get(id) ?? {}, { x: 2 * middle - xOf(id) }));
    const before = strain();
    turn();
    if (!(strain() < before)) turn();
  }
}

export function placeKin(kin: Kin): Places {
  const graph = new graphlib.Graph({ multigraph: true });
  graph.setGraph({ nodesep: HOUSEHOLD_GAP_PX, edgesep: HOUSEHOLD_GAP_PX, ranksep: ROW_GAP_PX });
  const homes = new Map<string, string>();
  for (const members of kin.households) {
    members.forEach(id => homes.set(id, members[0]));
    graph.setNode(members[0], { ...CARD_PX, width: members.length * PITCH_PX - PARTNER_GAP_PX });
  }
  const homeOf = (id: string): string => homes.get(id) ?? id;

  // Children are given union by union, and the eldest first, which is the order that dagre starts from.
  const placeOf = (id: string): number =>
    kin.households.find(each => each[0] === homeOf(id))?.indexOf(id) ?? 0;
  const inOrder = kin.unions
    .map(union => ({ ...union, place: mean(union.parents.map(placeOf)) }))
    .sort((a, b) => a.place - b.place);
  for (const { parents, children } of inOrder)
    for (const child of children)
      if (homeOf(child) !== homeOf(parents[0]))
        graph.setEdge(homeOf(parents[0]), homeOf(child), {}, child);
  // An unseen parent keeps brothers and sisters in one row.
  for (const pair of kin.siblings) {
    graph.setNode(pair.join(), { width: 1, height: CARD_PX.height });
    for (const id of pair) graph.setEdge(pair.join(), homeOf(id), { weight: 2 }, pair.join(id));
  }
  if (kin.households.length) layout(graph);

  const centres = new Map<string, Point>();
  for (const members of kin.households) {
    const { x, y } = graph.node(members[0]);
    members.forEach((id, index) =>
      centres.set(id, { x: x + (index - (members.length - 1) / 2) * PITCH_PX, y }),
    );
  }
  turnHouseholds(kin, centres);
  // An edge's points are its start, then gap and row by turns, then its end.
  const inRows = (points: Point[]): Point[] => points.slice(1, -1).filter((_, index) => index % 2);
  const passes = new Map(
    graph.edges().map(edge => [edge.name ?? '', inRows(graph.edge(edge).points)]),
  );
  return { centres, passes };
}

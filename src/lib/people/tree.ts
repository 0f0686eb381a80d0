import type { Person, Relation } from '@palace/domain';

import type { Point } from '@/platform/zoom-types';

import { append, type Kin, kinOf } from './households';
import { drawLines, type TreeLines } from './tree-lines';
import { CARD_PX, mean, PARTNER_GAP_PX, PITCH_PX, placeKin, ROW_GAP_PX } from './tree-places';

export interface Box extends Point {
  width: number;
  height: number;
}

export interface TreeCard extends Box {
  person: Person;
  /** Only for someone who stands under Friends. */
  friendOf?: string[];
}

export interface Tree {
  cards: TreeCard[];
  headings: (Box & { group: 'friends' | 'unlinked' })[];
  lines: TreeLines;
  bounds: Box;
  /** The x that is in the middle when the tree opens. */
  openingX: number;
}

const HEADING_PX = 44;
const FRIEND_CARD_HEIGHT_PX = 190;
const MARGIN_PX = 16;
const MOST_COLUMNS = 6;

function boundsOf(boxes: Box[], marginBelow: number): Box {
  const x = Math.min(...boxes.map(box => box.x)) - MARGIN_PX;
  const y = Math.min(...boxes.map(box => box.y)) - ROW_GAP_PX + MARGIN_PX;
  const right = Math.max(...boxes.map(box => box.x + box.width)) + MARGIN_PX;
  const bottom = Math.max(...boxes.map(box => box.y + box.height)) + marginBelow;
  return { x, y, width: right - x, height: bottom - y };
}

/** The parents with the most children in the top row. */
function openingOf({ unions }: Kin, centres: Map<string, Point>): number {
  const heads = unions
    .map(({ parents, children }) => ({
      points: parents.flatMap(id => centres.get(id) ?? []),
      children,
    }))
    .sort((a, b) => a.points[0].y - b.points[0].y || b.children.length - a.children.length);
  const points = heads[0]?.points ?? [...centres.values()];
  return points.length ? mean(points.map(({ x }) => x)) : 0;
}

/** The family by generations, and under it, in as many columns as fit `width`, friends and the rest. */
export function layOutTree(people: Person[], allRelations: Relation[], width: number): Tree {
  const byId = new Map(people.map(person => [person.id, person]));
  const relations = allRelations.filter(
    each => byId.has(each.fromPersonId) && byId.has(each.toPersonId),
  );
  const kin = kinOf(people, relations);
  const places = placeKin(kin);
  const cards: TreeCard[] = people.flatMap(person => {
    const centre = places.centres.get(person.id);
    if (!centre) return [];
    return {
      ...CARD_PX,
      person,
      x: centre.x - CARD_PX.width / 2,
      y: centre.y - CARD_PX.height / 2,
    };
  });
  const family = boundsOf(cards, 0);
  const isAllInView = cards.length > 0 && family.width <= width;
  const openingX = isAllInView ? family.x + family.width / 2 : openingOf(kin, places.centres);

  const friends = new Map<string, string[]>();
  for (const { fromPersonId, toPersonId } of relations.filter(({ kind }) => kind === 'friend')) {
    append(friends, fromPersonId, byId.get(toPersonId)?.name ?? '');
    append(friends, toPersonId, byId.get(fromPersonId)?.name ?? '');
  }
  const others = people.filter(({ id }) => !places.centres.has(id));
  const headings: Tree['headings'] = [];
  for (const group of ['friends', 'unlinked'] as const) {
    const members = others.filter(({ id }) => friends.has(id) === (group === 'friends'));
    if (!members.length) continue;
    const columns = Math.min(
      members.length,
      MOST_COLUMNS,
      Math.max(1, Math.floor(width / PITCH_PX)),
    );
    const height = group === 'friends' ? FRIEND_CARD_HEIGHT_PX : CARD_PX.height;
    const left = openingX - (columns * PITCH_PX - PARTNER_GAP_PX) / 2;
    const y = Math.max(0, ...cards.map(card => card.y + card.height + HEADING_PX));
    const headingWidth = Math.min(2 * PITCH_PX, width) - 2 * MARGIN_PX;
    headings.push({
      group,
      x: openingX - headingWidth / 2,
      y,
      width: headingWidth,
      height: HEADING_PX,
    });
    const top = y + HEADING_PX;
    members.forEach((person, index) =>
      cards.push({
        person,
        friendOf: friends.get(person.id),
        x: left + (index % columns) * PITCH_PX,
        y: top + Math.floor(index / columns) * (height + MARGIN_PX),
        width: CARD_PX.width,
        height,
      }),
    );
  }
  const bounds = boundsOf(cards, ROW_GAP_PX);
  return { cards, headings, lines: drawLines(kin, places), bounds, openingX };
}

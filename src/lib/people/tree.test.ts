import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { findPeople } from './finding';
import { layOutTree } from './tree';
import { PITCH_PX } from './tree-places';

afterEach(() => vi.unstubAllGlobals());

function layOut(sentences, alone = []) {
  const relations = sentences
    .map(each => each.split(' '))
    .map(([fromPersonId, kind, toPersonId]) => ({ fromPersonId, kind, toPersonId }));
  const names = [...relations.flatMap(each => [each.fromPersonId, each.toPersonId]), ...alone];
  const people = [...new Set(names)].map(name => ({ id: name, name, birthYear: null }));
  const tree = layOutTree(people, relations, 390);
  return {
    ...tree,
    people,
    at: Object.fromEntries(tree.cards.map(each => [each.person.id, each])),
  };
}

test('one who remarried stands between both partners, with each one’s children on that side', () => {
  // Hermes has none.
  vi.stubGlobal('structuredClone', undefined);
  const { at, lines } = layOut([
    ...['Anna partner Joost', 'Anna partner Karel'],
    ...['Anna parent Els', 'Joost parent Els', 'Anna parent Zoe', 'Karel parent Zoe'],
    ...['Anna parent Tom', 'Joost parent Tom', 'Els sibling Zoe'],
  ]);
  const side = Math.sign(at.Karel.x - at.Anna.x);
  expect([at.Joost.x, at.Karel.x]).toEqual([-side, side].map(way => at.Anna.x + way * PITCH_PX));
  for (const half of [at.Els, at.Tom]) expect(Math.sign(at.Zoe.x - half.x)).toBe(side);
  expect(new Set([at.Els.y, at.Tom.y, at.Zoe.y]).size).toBe(1);
  expect(at.Els.y).toBeGreaterThan(at.Anna.y);
  expect([lines.rings.length, lines.siblings]).toEqual([2, '']);
});

test('siblings with no known parent share a row, and friends and the rest stand apart', () => {
  const { at, lines, headings } = layOut(
    ['Mum parent Kid', 'Aunt sibling Mum', 'Mo friend Kid'],
    ['Ben'],
  );
  expect(at.Aunt.y).toBe(at.Mum.y);
  expect(lines.siblings).not.toBe('');
  expect(headings.map(each => each.group)).toEqual(['friends', 'unlinked']);
  expect(at.Mo.friendOf).toEqual(['Kid']);
  expect(at.Kid.y < at.Mo.y && at.Mo.y < at.Ben.y).toBe(true);
});

test('however people are related, each has one card, inside the bounds and clear of the others', () => {
  const index = fc.nat(14);
  const link = fc
    .tuple(index, fc.constantFrom('parent', 'parent', 'partner', 'sibling', 'friend'), index)
    .filter(([from, , to]) => from < to)
    .map(([from, kind, to]) => `p${from} ${kind} p${to}`);
  fc.assert(
    fc.property(fc.uniqueArray(link, { maxLength: 22, size: 'max' }), sentences => {
      const { cards, people, lines, bounds } = layOut(sentences, ['Ben']);
      expect(cards).toHaveLength(people.length);
      expect(lines.descent + lines.partners + lines.siblings).not.toMatch(/NaN|undefined/);
      for (const a of cards) {
        expect(a.x > bounds.x && a.y + a.height < bounds.y + bounds.height).toBe(true);
        const near = cards.filter(
          b => Math.abs(a.x - b.x) < a.width && Math.abs(a.y - b.y) < a.height,
        );
        expect(near).toEqual([a]);
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a name is found without its case and accents, and the very name comes first', () => {
  const people = ['Anne-Zoë Müller', 'Zoe', 'Zoë', 'Piet'].map(name => ({ id: name, name }));
  const found = typed => findPeople(people, typed).map(({ name }) => name);
  expect(found(' ZOË ')).toEqual(['Zoë', 'Zoe', 'Anne-Zoë Müller']);
  expect(found('muller anne')).toEqual(['Anne-Zoë Müller']);
  expect(found('')).toHaveLength(4);
});

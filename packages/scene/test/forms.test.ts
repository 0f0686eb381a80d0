import { describe, expect, test } from 'vitest';

import { furnish } from '../src/forms/furnish';
import { distance, toLocal, vec3At } from '../src/kit/maths';
import { Lens } from '../src/render/lens';
import { fitText } from '../src/render/lettering';
import { sharpCopies } from '../src/visit/sharpness';
import { SUBJECTS } from '../tools/baker/subjects';
import { openSite } from './site';

describe.each(SUBJECTS)('what stands in %s', subject => {
  test('shows every photo at its true shape, keeps to its own slot, and signs every door', async () => {
    const { plan, building } = await openSite(subject);
    const { kit, prints, orbs, labels } = furnish(plan, building);
    expect(prints.length + orbs.length).toBe(plan.space.exhibits?.length ?? 0);
    for (const { exhibit, corners } of prints) {
      expect(distance(corners[0], corners[1]) / distance(corners[1], corners[2])).toBeCloseTo(
        exhibit.width / exhibit.height,
        2,
      );
    }
    for (const { frame, width, probe } of [...building.kit.slots, ...building.kit.places]) {
      let widest = 0;
      for (const chart of kit.charts.filter(({ context }) => context.probe === probe)) {
        for (let vertex = chart.firstVertex; vertex < chart.endVertex; vertex++)
          widest = Math.max(widest, Math.abs(toLocal(frame, vec3At(kit.position, vertex * 3))[0]));
      }
      expect(widest).toBeLessThan(width / 2 + 0.04);
    }
    const doors = [
      subject !== 'hall' && plan.space.exit,
      plan.space.addDoor,
      ...(plan.space.doors ?? []),
    ].filter(Boolean);
    expect(labels.map(label => label.text)).toEqual(
      expect.arrayContaining([plan.space.title, ...doors.map(door => door.sign)]),
    );
  });
});

test('empty slots are marked and prompted only for those who may hang', async () => {
  const { plan, building } = await openSite('roots/room', { fill: 3 });
  const forOwner = furnish(plan, building);
  const forViewer = furnish({ ...plan, space: { ...plan.space, canHang: false } }, building);
  const marked = ({ marks }) => marks.filter(mark => mark.shape === 'plus').length;
  const prompted = ({ labels }) =>
    labels.filter(label => plan.space.prompts.includes(label.text)).length;
  expect([marked(forOwner), prompted(forOwner)]).toEqual([37, 3]);
  expect([marked(forViewer), prompted(forViewer)]).toEqual([0, 0]);
});

test.each([
  ['a phone', 390, 844, 3, 'near'],
  ['a large monitor', 2560, 1440, 2.5, 'full'],
])(
  'on %s the photo one stands before gets a copy as sharp as the screen',
  async (_, width, height, density, size) => {
    const { plan, building, ground } = await openSite('roots/room');
    const lens = new Lens(ground.poseBefore(ground.stations[0]), width / height);
    const furnishing = furnish(plan, building);
    const [left, right] = furnishing.prints[0].corners.map(
      corner => lens.onScreen(corner)[0] * width * density,
    );
    const [first] = sharpCopies(furnishing, lens, height * density);
    expect(first).toMatchObject({ picture: '0', size });
    expect(first.side).toBeGreaterThanOrEqual(right - left);
  },
);

describe('lettering', () => {
  const box = { width: 400, height: 80, largest: 48, lines: 2 };
  const widthAt = (line, size) => [...new Intl.Segmenter().segment(line)].length * size * 0.5;
  const fit = text => fitText(text, box, widthAt);

  test('keeps a short title large and on one line', () => {
    expect(fit(' Oma  &\nOpa ')).toEqual({ size: 48, lines: ['Oma & Opa'] });
  });

  test('wraps a long title between its words', () => {
    expect(fit('Weihnachtsfeierlichkeiten bei den Großeltern').lines).toEqual([
      'Weihnachtsfeierlichkeiten',
      'bei den Großeltern',
    ]);
  });

  test('ends what cannot fit with an ellipsis, and never cuts an emoji in two', () => {
    const family = '👨‍👩‍👧';
    const { size, lines } = fit(family.repeat(100));
    expect(lines).toHaveLength(2);
    expect(lines.join('').split(family).join('')).toBe('…');
    for (const line of lines) expect(widthAt(line, size)).toBeLessThanOrEqual(box.width);
  });
});

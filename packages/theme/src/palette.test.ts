import { describe, expect, test } from 'vitest';

import { contrast, hsl, paletteOf } from './index';

const HUES = Array.from({ length: 360 }, (_, hue) => hue);
const GROUNDS = ['background', 'card', 'accent'];
const TEXT_ON = [
  ...['foreground', 'subtle', 'primary', 'danger'].flatMap(text => GROUNDS.map(g => [text, g])),
  ['inverse', 'primary'],
  ['inverse', 'danger'],
  ['danger', 'alarm'],
  ['foreground', 'alarm'],
];

function flatten(colour, behind = 0) {
  const [red, green, blue, alpha] = colour.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(channel => channel * alpha + behind * (1 - alpha));
}

function worstContrast(scheme, front, ground, behind) {
  const palettes = HUES.map(hue => paletteOf(scheme, hue));
  return Math.min(...palettes.map(p => contrast(flatten(p[front]), flatten(p[ground], behind))));
}

test('colours and ratios agree with the published figures', () => {
  expect(hsl(152, 42, 38)).toEqual([0x38, 0x8a, 0x64]);
  expect(contrast([0, 0, 0], [255, 255, 255])).toBeCloseTo(21);
  expect(contrast([0x76, 0x76, 0x76], [255, 255, 255])).toBeCloseTo(4.54, 2);
});

describe.each(['light', 'dark'])('in %s, at every hue', scheme => {
  test.each(TEXT_ON)('%s text is legible on %s', (text, ground) => {
    expect(worstContrast(scheme, text, ground)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([0, 255])('text on glass is legible over a scene of brightness %i', behind => {
    expect(worstContrast(scheme, 'foreground', 'glass', behind)).toBeGreaterThanOrEqual(4.5);
  });

  test('the edge of a field can be seen', () => {
    expect(worstContrast(scheme, 'outline', 'card')).toBeGreaterThanOrEqual(3);
  });
});

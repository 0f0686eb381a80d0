import fc from 'fast-check';
import { expect, test } from 'vitest';

import { boxAround, matrixOnto, roomBy } from './placing';

test('the matrix lays each corner of the box on the picture’s', () => {
  const pixels = (min, max) => fc.integer({ min, max });
  const side = fc.tuple(pixels(-200, 600), pixels(40, 500));
  fc.assert(
    fc.property(pixels(-100, 500), pixels(30, 900), side, side, (x, wide, left, right) => {
      const corners = [
        [x, left[0] + left[1]],
        [x + wide, right[0] + right[1]],
        [x + wide, right[0]],
        [x, left[0]],
      ];
      const box = boxAround(corners);
      const m = matrixOnto(corners);
      [
        [-1, 1],
        [1, 1],
        [1, -1],
        [-1, -1],
      ].forEach(([across, down], index) => {
        const [u, v] = [(across * box.width) / 2, (down * box.height) / 2];
        const row = n => m[n] * u + m[n + 4] * v + m[n + 12];
        expect(box.left + box.width / 2 + row(0) / row(3)).toBeCloseTo(corners[index][0]);
        expect(box.top + box.height / 2 + row(1) / row(3)).toBeCloseTo(corners[index][1]);
      });
    }),
    { seed: 7 },
  );
});

test('a story goes beside its album on a low screen, and above it on a tall one', () => {
  const wide = roomBy(
    { left: 500, top: 300, width: 280, height: 200 },
    { left: 12, top: 100, width: 1256, height: 500 },
  );
  expect(wide).toEqual({ side: 'right', left: 860, top: 100, width: 408, height: 500 });
  const narrow = roomBy(
    { left: 40, top: 400, width: 310, height: 200 },
    { left: 12, top: 100, width: 366, height: 500 },
  );
  expect(narrow).toEqual({ side: 'above', left: 12, top: 100, width: 366, height: 276 });
});

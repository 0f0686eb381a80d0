import { moved, moveOfFingers, WHOLE } from '@/lib/memory/zoom';

const FRAME = { width: 400, height: 400 };
const WIDE = { width: 2000, height: 1000 };
const at = (x, y) => ({ x, y });
const after = (...moves) => moves.reduce((zoom, move) => moved(zoom, move, FRAME, WIDE), WHOLE);

test('a pinch keeps what lies between the fingers there', () => {
  const pinch = moveOfFingers([at(280, 200), at(320, 200)], [at(240, 200), at(360, 200)]);
  expect(after(pinch)).toEqual({ scale: 3, x: -200, y: 0 });
});

test('a drag stops at the picture’s edges', () => {
  const drag = moveOfFingers([at(0, 0)], [at(900, 900)]);
  expect(after({ factor: 4 }, drag)).toEqual({ scale: 4, x: 600, y: 200 });
  expect(after({ factor: 4 }, drag, { factor: 0.01 })).toEqual(WHOLE);
});

test('a finger that lands or lifts moves nothing', () => {
  const landing = moveOfFingers([at(0, 0)], [at(0, 0), at(300, 300)]);
  expect(after({ factor: 4 }, landing)).toEqual({ scale: 4, x: 0, y: 0 });
});

import { seeded, unit, VIEW_SIZE, type Daylight, type View } from '../kit';
import { blob, HORIZON_Y, paintBand, paintClouds, paintRidge, ridgeLine } from '../parts/painting';

export const NOON: Daylight = {
  sun: {
    direction: unit([0.03, 0.95, 0.3]),
    colour: [4.4, 3.15, 1.55],
    // It keeps to the floor: the doors are not baked, and the palace's name must read.
    veil: ([x, y]) => (y < (Math.abs(x) < 1.9 ? 0.6 : 0.02) ? 1 : 0),
  },
  sky: { zenith: [2.9, 3.15, 3.6], horizon: [3.4, 3.25, 3], ground: [1.5, 1.55, 1.25] },
  exposure: 1.08,
  haze: [1.4, 1.28, 1.05],
};

const TOPIARY_COUNT = 24;

/** Clipped yews along a lake, with woods and mountains beyond. */
export const GARDENS: View = {
  repeats: 4,
  paint(canvas) {
    const random = seeded(9);
    paintBand(canvas, 0, HORIZON_Y - 10, ['#9cc4ec', '#c4def2', '#f2f4ee']);
    paintClouds(canvas, 14, '#ffffff1c', random);
    paintRidge(canvas, ridgeLine(HORIZON_Y - 52, 15, 1), '#c3d3e2');
    paintRidge(canvas, ridgeLine(HORIZON_Y - 26, 8, 2), '#afc5cf');
    for (let tree = 0; tree < 900; tree++) {
      const size = 3 + random() * 6;
      canvas.fillStyle = tree % 3 ? '#8fae98' : '#a9c2a2';
      blob(canvas, random() * VIEW_SIZE.width, HORIZON_Y - random() * 13, size, size * 0.8);
    }
    paintBand(canvas, HORIZON_Y + 3, HORIZON_Y + 24, ['#a9c6cc', '#d3e6f0']);
    paintBand(canvas, HORIZON_Y + 24, VIEW_SIZE.height, ['#b3c78e', '#8fae6e']);
    paintBand(canvas, HORIZON_Y + 84, VIEW_SIZE.height, ['#e9e2d0', '#ded5c0']);
    for (let yew = 0; yew < TOPIARY_COUNT; yew++) {
      const x = ((yew + 0.5) * VIEW_SIZE.width) / TOPIARY_COUNT;
      for (let dab = 0; dab < 160; dab++) {
        const [down, across] = [Math.sqrt(random()), random() - 0.5];
        canvas.fillStyle = across + random() * 0.5 > 0.4 ? '#93b07c' : '#62866a';
        blob(canvas, x + across * down * 17, HORIZON_Y + 2 + down * 42, 1.8, 2.4);
      }
    }
  },
};

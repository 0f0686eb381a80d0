// A terrace with lanterns, above a lake and the lights of a town.
import { seeded, VIEW_SIZE, type Daylight, type Random, type Vec3, type View } from '../../kit';
import {
  acrossSeam,
  blob,
  HORIZON_Y,
  paintBand,
  paintClouds,
  paintRidge,
  ridgeLine,
} from '../../parts/painting';

type Canvas = CanvasRenderingContext2D;
const { width, height } = VIEW_SIZE;
const SHORE_Y = HORIZON_Y + 12;
const RAIL_Y = HORIZON_Y + 96;
const LANTERNS = ['#ffd98a', '#ffb27a', '#fff0c8'];

export const MOONLIGHT: Vec3 = [1.9, 2.8, 4.4];
export const NIGHT: Omit<Daylight, 'sun'> = {
  sky: { zenith: [0.35, 0.55, 1.3], horizon: [0.7, 1, 2], ground: [0.2, 0.28, 0.55] },
  exposure: 1.42,
  haze: [0.3, 0.33, 0.6],
};

function paintGlow(canvas: Canvas, x: number, y: number, radius: number, colour: string): void {
  acrossSeam(x, radius, at => {
    const glow = canvas.createRadialGradient(at, y, 0, at, y, radius);
    glow.addColorStop(0, `${colour}a0`);
    glow.addColorStop(0.35, `${colour}38`);
    glow.addColorStop(1, `${colour}00`);
    canvas.fillStyle = glow;
    canvas.fillRect(at - radius, y - radius, radius * 2, radius * 2);
  });
}

function paintSky(canvas: Canvas, moonX: number, moonY: number, random: Random): void {
  paintBand(canvas, 0, HORIZON_Y, ['#141e4a', '#1e326c', '#344f94', '#747cb0']);
  for (let star = 0; star < 420; star++) {
    const size = 0.5 + random() ** 3 * 0.9;
    canvas.fillStyle = star % 3 ? '#dfe8ffb0' : '#fff6dc';
    blob(canvas, random() * width, 8 + random() * 240, size, size);
  }
  paintClouds(canvas, 9, '#a8bcf008', random);
  paintGlow(canvas, moonX, moonY, 110, '#bcd0ff');
  canvas.fillStyle = '#fbfaf0';
  blob(canvas, moonX, moonY, 15, 15.5);
  canvas.fillStyle = '#aab4d024';
  for (let sea = 0; sea < 9; sea++)
    blob(canvas, moonX + random() * 18 - 10, moonY + random() * 18 - 10, 4.5, 3.5);
}

function paintTown(canvas: Canvas, random: Random): void {
  paintRidge(canvas, ridgeLine(HORIZON_Y - 36, 11, 1), '#44569a');
  const hill = ridgeLine(HORIZON_Y - 16, 8, 2.4);
  paintRidge(canvas, hill, '#2a3670');
  paintBand(canvas, SHORE_Y, RAIL_Y, ['#5668ac', '#30448a', '#22326c']);
  for (let house = 0; house < 900; house++) {
    const x = random() * (width - 10);
    const y = SHORE_Y - random() ** 1.7 * (SHORE_Y - hill(x));
    const tall = house % 70 ? 4 + random() * 4 : 24;
    canvas.fillStyle = house % 2 ? '#222c5e' : '#39407a';
    canvas.fillRect(x, y - tall, tall > 20 ? 4 : 8, tall);
    canvas.fillStyle = LANTERNS[house % 3];
    canvas.fillRect(x + 1, y - tall + 2, 2, 2.2);
    canvas.fillStyle = `${LANTERNS[house % 3]}24`;
    if (y > SHORE_Y - 5) blob(canvas, x, SHORE_Y + 10, 1.2, 5 + random() * 9);
  }
}

function paintTerrace(canvas: Canvas): void {
  canvas.fillStyle = '#6672a8';
  for (let x = 12; x < width; x += 24) {
    canvas.fillRect(x - 3, RAIL_Y, 6, 70);
    blob(canvas, x, RAIL_Y + 44, 7.5, 15);
  }
  canvas.fillStyle = '#8490c0';
  canvas.fillRect(0, RAIL_Y - 4, width, 13);
  paintBand(canvas, RAIL_Y + 64, height, ['#6672a8', '#3a4678', '#485690']);
  const span = width / 6;
  const stringAt = (x: number) => HORIZON_Y - 56 + 16 * Math.sin(((x % span) / span) * Math.PI);
  canvas.strokeStyle = '#1a2250';
  canvas.beginPath();
  for (let x = 0; x <= width; x += 8) canvas.lineTo(x, stringAt(x));
  canvas.stroke();
  for (let lantern = 0; lantern < 72; lantern++) {
    const x = ((lantern + 0.5) * span) / 12;
    paintGlow(canvas, x, stringAt(x) + 4, 13, LANTERNS[lantern % 3]);
    canvas.fillStyle = LANTERNS[lantern % 3];
    blob(canvas, x, stringAt(x) + 4, 3, 3.5);
  }
}

/** `moonX` runs from 0 to 1 over a third of the horizon, with 0.5 along -z. */
export const lakeView = (moonX: number): View => ({
  repeats: 3,
  paint(canvas) {
    const random = seeded(21);
    paintSky(canvas, moonX * width, HORIZON_Y - 80, random);
    paintTown(canvas, random);
    canvas.fillStyle = '#e4ecff70';
    for (let ripple = 0; ripple < 130; ripple++) {
      const down = random();
      const x = moonX * width + (random() - random()) * (14 + down * 46);
      blob(canvas, x, SHORE_Y + 2 + down * 130, 2 + down * 7, 0.6);
    }
    paintTerrace(canvas);
  },
});

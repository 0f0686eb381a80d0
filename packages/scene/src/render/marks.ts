import type { Mark } from '../forms/furnishing';
import { distance, TAU } from '../kit/maths';
import type { SheetItem } from './sheet';

const WIDTH_PX = 256;

function drawPlay(canvas: CanvasRenderingContext2D, ink: string): void {
  const middle = WIDTH_PX / 2;
  canvas.fillStyle = '#0008';
  canvas.beginPath();
  canvas.arc(middle, middle, middle - 8, 0, TAU);
  canvas.fill();
  canvas.lineWidth = 8;
  canvas.stroke();
  canvas.fillStyle = ink;
  canvas.fill(new Path2D('M96 72V184L190 128Z'));
}

export function markItem({ shape, corners, ink }: Mark): SheetItem {
  const height = Math.round(
    (WIDTH_PX * distance(corners[1], corners[2])) / distance(corners[0], corners[1]),
  );
  return {
    key: `${shape} ${ink}`,
    width: WIDTH_PX,
    height,
    draw(canvas) {
      Object.assign(canvas, { strokeStyle: ink, lineCap: 'round', lineWidth: 7 });
      if (shape === 'play') return drawPlay(canvas, ink);
      if (shape === 'plus')
        canvas.stroke(new Path2D(`M${WIDTH_PX / 2} ${height / 2}m-34 0h68m-34 -34v68`));
      Object.assign(canvas, { globalAlpha: 0.45, lineWidth: shape === 'plus' ? 3 : 1.6 });
      canvas.strokeRect(4, 4, WIDTH_PX - 8, height - 8);
      canvas.globalAlpha = 1;
    },
  };
}

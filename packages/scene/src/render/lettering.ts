import { fitWithin, type Label } from '../forms/furnishing';
import type { Size } from '../kit/chart';
import { distance } from '../kit/maths';
import type { Exhibit } from '../protocol';
import { SHEET_PADDING, type SheetItem } from './sheet';

const TYPEFACE = 'Georgia, "Noto Serif", "Liberation Serif", serif';
const LINE_HEIGHT = 1.12;
/** Sizes are shares of the label's height, and `measure` is the share of it that text may fill. */
const VOICES = {
  caption: { style: '600', largest: 0.6, lines: 2, measure: 1, pixelsPerMetre: 760 },
  sign: { style: '500', largest: 0.7, lines: 2, measure: 1, pixelsPerMetre: 340 },
  prompt: { style: 'italic 500', largest: 0.3, lines: 4, measure: 1, pixelsPerMetre: 520 },
  notice: { style: '600', largest: 0.56, lines: 2, measure: 0.88, pixelsPerMetre: 760 },
  card: { style: 'italic 500', largest: 0.17, lines: 4, measure: 0.7, pixelsPerMetre: 520 },
};
const MAX_WIDTH_PX = 1280;
const NOTICE_GROUND = '#2b2118e6';
const CARD = { paper: '#f3ead6', rule: '#b39a6b', ink: '#4a3823' };

const letters = (text: string): string[] =>
  Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);

/** Breaks between words, and inside one only if `breakWords`. Null if a word is too wide. */
function wrap(text: string, fits: (line: string) => boolean, breakWords: boolean): string[] | null {
  const lines = [''];
  for (const word of text.split(' ')) {
    if (!fits(word) && !breakWords) return null;
    const parts = fits(word) ? [word] : letters(word);
    parts.forEach((part, i) => {
      const last = lines.length - 1;
      const longer = lines[last] && !i ? `${lines[last]} ${part}` : lines[last] + part;
      if (fits(longer)) lines[last] = longer;
      else lines.push(part);
    });
  }
  return lines;
}

/** The largest type at which the text fits a box; at the smallest, its end gives way to an ellipsis. */
export function fitText(
  text: string,
  box: { width: number; height: number; largest: number; lines: number },
  widthAt: (line: string, size: number) => number,
): { size: number; lines: string[] } {
  const tidy = text.trim().replace(/\s+/g, ' ');
  const smallest = (box.height / box.lines / LINE_HEIGHT) * 0.8;
  for (let size = box.largest; size > smallest; size *= 0.93) {
    const lines = wrap(tidy, line => widthAt(line, size) <= box.width, false);
    if (!lines || lines.length > box.lines || lines.length * size * LINE_HEIGHT > box.height)
      continue;
    // The narrowest setting with as many lines leaves no word alone on the last.
    const settings = [0.5, 0.6, 0.7, 0.8, 0.9].map(share =>
      wrap(tidy, line => widthAt(line, size) <= box.width * share, false),
    );
    return { size, lines: settings.find(setting => setting?.length === lines.length) ?? lines };
  }
  const fits = (line: string) => widthAt(line, smallest) <= box.width;
  const lines = wrap(tidy, fits, true) ?? [];
  if (lines.length > box.lines) {
    const kept = letters(lines[box.lines - 1]);
    while (kept.length && !fits(`${kept.join('')}…`)) kept.pop();
    lines.splice(box.lines - 1, Infinity, `${kept.join('').trimEnd()}…`);
  }
  return { size: smallest, lines };
}

function letter(
  canvas: CanvasRenderingContext2D,
  { text, ink, voice }: Omit<Label, 'corners'>,
  { width, height }: Size,
): void {
  const { style, largest, lines: maxLines, measure } = VOICES[voice];
  const setSize = (size: number) => (canvas.font = `${style} ${size}px ${TYPEFACE}`);
  setSize(100);
  const { size, lines } = fitText(
    text,
    {
      width: width * measure,
      height: height * measure,
      largest: height * largest,
      lines: maxLines,
    },
    (line, at) => (canvas.measureText(line).width * at) / 100,
  );
  setSize(size);
  Object.assign(canvas, { fillStyle: ink, textAlign: 'center', textBaseline: 'middle' });
  lines.forEach((line, i) =>
    canvas.fillText(
      line,
      width / 2,
      height / 2 + (i - (lines.length - 1) / 2 + 0.05) * size * LINE_HEIGHT,
      width,
    ),
  );
}

export function labelItem(label: Label): SheetItem {
  const { text, corners, ink, voice } = label;
  const [wide, high] = [distance(corners[0], corners[1]), distance(corners[1], corners[2])];
  const width = Math.min(MAX_WIDTH_PX, Math.round(wide * VOICES[voice].pixelsPerMetre));
  const height = Math.round((width * high) / wide);
  return {
    key: `${voice} ${ink} ${width} ${height} ${text}`,
    width,
    height,
    draw(canvas) {
      if (voice === 'notice') {
        Object.assign(canvas, { strokeStyle: NOTICE_GROUND, lineCap: 'round', lineWidth: height });
        canvas.stroke(new Path2D(`M${height / 2} ${height / 2}H${width - height / 2}`));
      }
      letter(canvas, label, { width, height });
    },
  };
}

/** Stands in for a picture that cannot be had. */
export function titleCardItem(exhibit: Exhibit, side: number): SheetItem {
  const [width, height] = fitWithin(exhibit, side, side).map(Math.ceil);
  const inset = Math.min(width, height) * 0.05;
  return {
    key: exhibit.picture,
    source: `card ${exhibit.caption}`,
    width,
    height,
    draw(canvas) {
      Object.assign(canvas, { fillStyle: CARD.paper, strokeStyle: CARD.rule, lineWidth: 1.5 });
      canvas.fillRect(
        -SHEET_PADDING,
        -SHEET_PADDING,
        width + 2 * SHEET_PADDING,
        height + 2 * SHEET_PADDING,
      );
      canvas.strokeRect(inset, inset, width - 2 * inset, height - 2 * inset);
      letter(canvas, { text: exhibit.caption, ink: CARD.ink, voice: 'card' }, { width, height });
    },
  };
}

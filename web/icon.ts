// Draws assets/icon.svg for the web app and, through scripts/draw-icons.mts, for the phone app.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const ICON = fileURLToPath(new URL('../assets/icon.svg', import.meta.url));
/** The icon's own ground, and the paper of its doorway. */
export const GREEN = '#2b7452';
export const PAPER = '#fff8f0';

/** With its own rounded corners. */
export const drawMark = (side: number): Promise<Buffer> =>
  sharp(ICON).resize(side).png().toBuffer();

/** Home screens cut their own shape out of an icon, so it is a full square with a margin. */
export function drawIcon(side: number, marginShare = 1 / 16): Promise<Buffer> {
  const margin = side * marginShare;
  return sharp(ICON)
    .resize(side - 2 * margin)
    .flatten({ background: GREEN })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: GREEN })
    .png()
    .toBuffer();
}

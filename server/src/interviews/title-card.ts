import { createHash } from 'node:crypto';

import type { InterviewTopic } from '@palace/domain';
import sharp from 'sharp';

// It has no lettering: the server may lack fonts, and a name may be in any script.

const WIDTH_PX = 1600;
const HEIGHT_PX = 1200;
const BARS = 45;
const BAR_STEP_PX = 24;
const GOLD = '#dcb872';
const CREAM = '#f6ecd6';

/** The cloth, in the middle and at the edge. */
const CLOTHS: Record<InterviewTopic, [string, string]> = {
  childhood: ['#3f7566', '#1b3a33'],
  work: ['#3b5b86', '#17263f'],
  love: ['#963f4c', '#471723'],
  advice: ['#6b4a7a', '#2e1d3a'],
};

const COMMA = 'M-56 0C-56-62-24-108 34-132L44-114C10-96-8-76-10-55A56 56 0 1 1-56 0Z';

/** A sound wave that is this interview's own. */
function wave(seed: string): string {
  const noise = createHash('sha512').update(seed).digest();
  return Array.from({ length: BARS }, (_, index) => {
    const swell = Math.sin((Math.PI * (index + 0.5)) / BARS) ** 1.5;
    const half = 4 + 150 * swell * (0.25 + (0.75 * noise[index]) / 255);
    return `M${(index - (BARS - 1) / 2) * BAR_STEP_PX} ${-half}v${2 * half}`;
  }).join('');
}

const corner = (flipX: number, flipY: number): string =>
  `<g transform="scale(${flipX} ${flipY})">
     <path d="M0 516H656A60 60 0 0 1 716 456V0" fill="none" stroke-width="3"/>
     <path d="M708 494l14 14-14 14-14-14z" stroke="none"/>
   </g>`;

/** A cloth-bound cover with gilt rules, an opening quotation mark and a voice. */
export function drawTitleCard(topic: InterviewTopic, seed: string): Promise<Buffer> {
  const [middle, edge] = CLOTHS[topic];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}" viewBox="-800 -600 1600 1200">
    <radialGradient id="cloth" r="0.75"><stop stop-color="${middle}"/><stop offset="1" stop-color="${edge}"/></radialGradient>
    <rect x="-800" y="-600" width="1600" height="1200" fill="url(#cloth)"/>
    <g fill="${GOLD}" stroke="${GOLD}">
      <rect x="-744" y="-544" width="1488" height="1088" fill="none" stroke-width="9"/>
      ${corner(1, 1)}${corner(-1, 1)}${corner(1, -1)}${corner(-1, -1)}
      <path d="M-260 380H-40M40 380H260" stroke-width="3"/>
      <path d="M0 362l18 18-18 18-18-18z" stroke="none"/>
      <path d="${COMMA}" transform="translate(-84 -210) scale(1.2)" stroke="none"/>
      <path d="${COMMA}" transform="translate(84 -210) scale(1.2)" stroke="none"/>
    </g>
    <path d="${wave(
      seed,
    )}" transform="translate(0 110)" stroke="${CREAM}" stroke-width="11" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
}

// Writes the phone app's icons and launch pictures. Run it after changing assets/icon.svg.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

import { drawIcon, drawMark } from '../web/icon';
import { ROOT } from './lib/commands.mjs';

const IOS = 'ios/MemoryPalace/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const MARK_POINTS = 96;
/** Only the densest size is drawn, which Android scales down for the others. */
const DENSITY = 4;
/** A launcher shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN_SHARE = 5 / 24;

/** The doorway in white on nothing, for where Android chooses the colour. */
async function drawOutline(side: number, marginShare: number): Promise<Buffer> {
  const icon = await drawIcon(side, marginShare);
  const opacity = await sharp(icon).extractChannel('red').png().toBuffer();
  const stretched = await sharp(opacity).linear(1.5, -75).toColourspace('b-w').png().toBuffer();
  const create = { width: side, height: side, channels: 3, background: 'white' } as const;
  return sharp({ create }).joinChannel(stretched).png().toBuffer();
}

const PICTURES = {
  [`${IOS}/AppIcon.appiconset/icon.png`]: drawIcon(1024),
  [`${IOS}/LaunchMark.imageset/mark@2x.png`]: drawMark(MARK_POINTS * 2),
  [`${IOS}/LaunchMark.imageset/mark@3x.png`]: drawMark(MARK_POINTS * 3),
  [`${ANDROID}/drawable-xxxhdpi/launch_mark.png`]: drawMark(MARK_POINTS * DENSITY),
  [`${ANDROID}/drawable-xxxhdpi/ic_reminder.png`]: drawOutline(24 * DENSITY, 0),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: drawMark(48 * DENSITY),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_face.png`]: drawIcon(
    108 * DENSITY,
    ADAPTIVE_MARGIN_SHARE,
  ),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_outline.png`]: drawOutline(
    108 * DENSITY,
    ADAPTIVE_MARGIN_SHARE,
  ),
};

for (const [path, picture] of Object.entries(PICTURES)) {
  await mkdir(dirname(join(ROOT, path)), { recursive: true });
  await writeFile(join(ROOT, path), await picture);
}

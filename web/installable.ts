import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';
import type { Plugin } from 'vite';
import { generateSW } from 'workbox-build';

const ICON = fileURLToPath(new URL('../assets/icon.svg', import.meta.url));
const ICON_SIDES_PX = [192, 512];
/** The icon's own ground, and the paper of its doorway. */
const GREEN = '#2b7452';
const PAPER = '#fff8f0';
/** Home screens cut their own shape out of an icon, so it has a margin. */
const MARGIN_SHARE = 1 / 16;

const iconName = (side: number): string => `icon-${side}.png`;

const MANIFEST = {
  id: '/app/',
  name: 'Family Memory Palace',
  short_name: 'Palace',
  start_url: '/app/',
  display: 'standalone',
  theme_color: GREEN,
  background_color: PAPER,
  icons: ICON_SIDES_PX.map(side => ({
    src: iconName(side),
    sizes: `${side}x${side}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

function drawIcon(side: number): Promise<Buffer> {
  const margin = side * MARGIN_SHARE;
  return sharp(ICON)
    .resize(side - 2 * margin)
    .flatten({ background: GREEN })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: GREEN })
    .png()
    .toBuffer();
}

/** Adds the manifest, the icons, and a service worker that keeps the build's files and nothing else. */
export const installable: Plugin = {
  name: 'installable',

  async generateBundle() {
    const emit = (fileName: string, source: string | Buffer): string =>
      this.emitFile({ type: 'asset', fileName, source });
    emit('manifest.webmanifest', JSON.stringify(MANIFEST));
    for (const side of ICON_SIDES_PX) emit(iconName(side), await drawIcon(side));
  },

  async writeBundle({ dir = '' }) {
    const { warnings } = await generateSW({
      swDest: join(dir, 'worker.js'),
      globDirectory: dir,
      globPatterns: ['**/*'],
      // Every browser that runs the app takes the woff2.
      globIgnores: ['**/*.woff'],
      dontCacheBustURLsMatching: /^assets\//,
      navigateFallback: 'index.html',
      navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
    });
    if (warnings.length) this.error(warnings.join('\n'));
  },
};

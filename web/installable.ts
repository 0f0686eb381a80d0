import { join } from 'node:path';

import type { Plugin } from 'vite';
import { generateSW } from 'workbox-build';

import { drawIcon, GREEN, PAPER } from './icon.ts';

const ICON_SIDES_PX = [192, 512];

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

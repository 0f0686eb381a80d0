import { fileURLToPath } from 'node:url';

import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

import { installable } from './installable.ts';

const inProject = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

const extensions = ['.tsx', '.ts', '.mjs', '.js'].flatMap(ending => [`.web${ending}`, ending]);

const BASE = '/app/';

/** The entry imports the app lazily, so that it can run first. This has both fetched at once. */
const preloadApp: Plugin = {
  name: 'preload-app',
  transformIndexHtml: (_, { bundle = {} }) =>
    Object.values(bundle)
      .filter(file => file.type === 'chunk' && file.name === 'mount')
      .map(({ fileName }) => ({
        tag: 'link',
        attrs: {
          rel: 'modulepreload',
          crossorigin: true,
          fetchpriority: 'low',
          href: BASE + fileName,
        },
        injectTo: 'head',
      })),
};

export default defineConfig(({ mode }) => ({
  root: inProject('web'),
  base: BASE,
  plugins: [preloadApp, installable],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions: [...extensions, '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: inProject('src/') },
    ],
  },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwind(inProject('tailwind.config.js'))] } },
  build: {
    outDir: inProject('dist/web'),
    emptyOutDir: true,
    // Old tablets stop at this Safari.
    target: ['safari15.4', 'chrome100', 'firefox125'],
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 800,
    // Some React Native libraries ship JSX in .js files.
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } },
  },
}));

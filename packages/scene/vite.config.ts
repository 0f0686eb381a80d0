// Builds the scene, with every wing and its light, into one page that a phone's WebView shows offline.
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const page = (script: string): string => `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1,user-scalable=no,viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; connect-src data: blob:">
<body style="position:fixed;inset:0;margin:0;overflow:hidden;background:#1b1916;-webkit-user-select:none;user-select:none;-webkit-tap-highlight-color:transparent">
<script>${script.replace(/<(\/script|!--)/g, '\\x3c$1')}</script>`;

const asOnePage: Plugin = {
  name: 'as-one-page',
  generateBundle(_, bundle) {
    const [[name, script]] = Object.entries(bundle);
    if (script.type !== 'chunk') throw new Error('The scene did not build into one script');
    delete bundle[name];
    this.emitFile({
      type: 'asset',
      fileName: 'page.json',
      source: JSON.stringify({ html: page(script.code) }),
    });
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [asOnePage],
  build: {
    outDir: '../../dist/scene',
    emptyOutDir: true,
    target: 'safari15',
    lib: { entry: 'src/webview.ts', formats: ['iife'], name: 'palace' },
  },
});

import { isBuiltin } from 'node:module';
import { isAbsolute } from 'node:path';
import { build } from 'rolldown';
import { manifest } from './lib/commands.mjs';

/**
 * Our workspace packages are inlined, and npm's stay outside. A user's install has only
 * `dependencies`, so any other import would work here and crash there.
 * @param {string} id
 * @param {string | undefined} importer
 */
function isExternal(id, importer) {
  if (!importer || isAbsolute(id) || /^(\.|\0|@palace\/)/.test(id)) return false;
  const name = id.split('/', id.startsWith('@') ? 2 : 1).join('/');
  if (isBuiltin(id) || name in manifest.dependencies) return true;
  throw new Error(`${importer} imports ${name}, which is not in "dependencies" of package.json.`);
}

await build({
  input: {
    'main.js': 'server/src/cli/main.ts',
    'bmp-worker.mjs': 'server/src/media/bmp-worker.mjs',
    'heic-worker.mjs': 'server/src/media/heic-worker.mjs',
    'probe-worker.mjs': 'server/src/media/probe-worker.mjs',
  },
  platform: 'node',
  external: isExternal,
  transform: { target: 'node20' },
  output: { dir: 'dist/server', format: 'esm', entryFileNames: '[name]', cleanDir: true },
  plugins: [
    {
      name: 'node-command',
      renderChunk: (code, { name }) =>
        name === 'main.js' && !code.startsWith('#!') ? `#!/usr/bin/env node\n${code}` : null,
      // The root package is CommonJS, for React Native's tools.
      generateBundle() {
        this.emitFile({ type: 'asset', fileName: 'package.json', source: '{"type":"module"}\n' });
      },
    },
  ],
});

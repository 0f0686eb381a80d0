import { writeFile } from 'node:fs/promises';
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
    'command.mjs': 'server/src/cli/main.ts',
    'bmp-worker.mjs': 'server/src/media/bmp-worker.mjs',
    'heic-worker.mjs': 'server/src/media/heic-worker.mjs',
    'probe-worker.mjs': 'server/src/media/probe-worker.mjs',
  },
  platform: 'node',
  external: isExternal,
  transform: { target: 'node20' },
  output: {
    dir: 'dist/server',
    format: 'esm',
    entryFileNames: '[name]',
    chunkFileNames: '[name]-[hash].mjs',
    cleanDir: true,
  },
});

// Node sizes its pool of threads at the first use, which for an ES module comes before its first line.
// So the command opens as CommonJS. Photos take up to four threads, and the disk needs the others.
await writeFile(
  'dist/server/main.js',
  "#!/usr/bin/env node\nprocess.env.UV_THREADPOOL_SIZE ??= '8';\nimport('./command.mjs');\n",
);

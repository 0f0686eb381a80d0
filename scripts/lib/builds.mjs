import { readdirSync } from 'node:fs';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { ROOT, announce, run } from './commands.mjs';

const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|otf|wasm|bin)$/;

/** The app's entry, the lockfile and the bundlers' settings all sit in the root. */
const SHARED_INPUTS = [
  ...readdirSync(ROOT).filter(name => /\.([cm]?[jt]sx?|json|css|yaml)$/.test(name)),
  'scripts',
];

/** @param {string} config */
function runVite(config) {
  const args = ['node_modules/vite/bin/vite.js', 'build', '--config', config, '--logLevel', 'warn'];
  run(process.execPath, args, { env: { ...process.env, NODE_ENV: 'production' } });
}

/**
 * Writes x.br beside each x, which the server sends to browsers that accept it.
 * @param {string} folder
 */
async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names
      .filter(name => COMPRESSIBLE.test(name))
      .map(async name => {
        const content = await readFile(join(folder, name));
        await writeFile(join(folder, `${name}.br`), await promisify(brotliCompress)(content));
      }),
  );
}

/** @satisfies {Record<string, import('./freshness.mjs').Build>} */
export const BUILDS = {
  server: {
    inputs: [...SHARED_INPUTS, 'server', 'packages/domain', 'packages/locales'],
    output: 'dist/server/main.js',
    make() {
      announce('Building the server');
      run(process.execPath, ['scripts/bundle-server.mjs']);
    },
  },
  web: {
    inputs: [...SHARED_INPUTS, 'src', 'web', 'assets', 'packages'],
    output: 'dist/web/index.html.br',
    async make() {
      announce('Building the web app');
      runVite('web/vite.config.ts');
      await precompress(join(ROOT, 'dist/web'));
    },
  },
  scene: {
    inputs: [...SHARED_INPUTS, 'assets', 'packages'],
    output: 'dist/scene/page.json',
    make() {
      announce('Building the 3D scene for phones');
      runVite('packages/scene/vite.config.ts');
    },
  },
};

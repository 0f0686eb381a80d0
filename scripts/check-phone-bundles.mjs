// Builds the iOS and Android release bundles, which catches imports that only the web accepts.
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUILDS } from './lib/builds.mjs';
import { Failure, ROOT, announce, exitOnFailure, run } from './lib/commands.mjs';

const SAMPLE_COUNT = 50;

/** Stretches from all over the scene's page, of characters that no minifier escapes. */
function sampleScene() {
  const page = readFileSync(join(ROOT, BUILDS.scene.output), 'utf8');
  const words = page.replace(/\\(u\w{4}|.)/g, ' ').match(/\w{24,64}/g) ?? [];
  const step = Math.ceil(words.length / SAMPLE_COUNT);
  return words.filter((_, index) => index % step === 0);
}

/** @param {string} platform */
function bundle(platform) {
  const folder = join(ROOT, 'out', platform);
  const output = join(folder, 'index.jsbundle');
  mkdirSync(folder, { recursive: true });
  const args = [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${output}`,
    `--assets-dest=${folder}`,
  ];
  run(process.execPath, args);
  return readFileSync(output, 'utf8');
}

await exitOnFailure(() => {
  const samples = sampleScene();
  if (samples.length === 0) throw new Failure(`${BUILDS.scene.output} holds no scene.`);

  for (const platform of ['ios', 'android']) {
    announce(`Bundling the phone app for ${platform}`);
    const code = bundle(platform);
    if (!samples.every(sample => code.includes(sample))) {
      throw new Failure(`The ${platform} bundle lacks the scene (${BUILDS.scene.output}).`);
    }
    console.log(`The ${platform} bundle holds the scene: ${(code.length / 1e6).toFixed(1)} MB`);
  }
});

import { existsSync } from 'node:fs';
import { Failure } from './commands.mjs';
import { findOnPath, installSystemProgram } from './system-programs.mjs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const PLACES_OFF_THE_PATH = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.map(findOnPath).find(Boolean) ||
    PLACES_OFF_THE_PATH.find(existsSync)
  );
}

/** The system's Chromium, for Playwright's `executablePath`. */
export function chromiumPath() {
  const path = findChromium();
  if (path && existsSync(path)) return path;
  throw new Failure(`Chromium was not found. Set CHROMIUM_PATH to the full path of the program.`);
}

export async function ensureChromium() {
  if (!findChromium()) await installSystemProgram('Chromium');
  chromiumPath();
}

/** For Playwright's `launch`: WebGL in software, so that every machine draws alike, and no network but loopback. */
export function chromiumLaunch() {
  return {
    executablePath: chromiumPath(),
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

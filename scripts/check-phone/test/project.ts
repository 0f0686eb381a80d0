import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { readConfig } from '../../../server/src/infra/config';
import { ROOT } from '../../lib/commands.mjs';

export const SERVER_DEFAULTS = readConfig({}, '');

export const at = (...path) => resolve(ROOT, ...path);

export const read = (...path) => readFileSync(at(...path), 'utf8');

export const readXml = (...path) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(read(...path), 'text/xml');

export const runProgram = async (program, ...args) =>
  (await promisify(execFile)(program, args, { cwd: ROOT, maxBuffer: Infinity })).stdout;

export const reactNative = (...args) =>
  runProgram(process.execPath, 'node_modules/react-native/cli.js', ...args);

/** The native libraries, as Gradle and CocoaPods are told of them. */
export const autolinking = async () => JSON.parse(await reactNative('config'));

/** From a colour's first three numbers. */
export function hexOf(colour) {
  const channels = colour.match(/\d+/g).slice(0, 3).map(Number);
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

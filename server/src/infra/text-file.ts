import { readFile } from 'node:fs/promises';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** UTF-8, or the UTF-16 that Windows PowerShell writes. */
export const readTextFile = async (path: string): Promise<string> =>
  legacyHookDecode(await readFile(path), 'utf-8');

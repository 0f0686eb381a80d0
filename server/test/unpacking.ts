import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';

import yauzl from 'yauzl';

/** Reads a zip by its directory, and throws unless palace.json accounts for every file by its checksum. */
export async function unpack(bytes: Buffer) {
  const zip: any = await promisify(yauzl.fromBuffer)(bytes);
  const entries: any[] = await new Promise((resolve, reject) => {
    const found: any[] = [];
    zip.on('entry', (entry: any) => found.push(entry));
    zip.on('end', () => resolve(found)).on('error', reject);
  });
  const files = new Map<string, Buffer>();
  for (const entry of entries) {
    const content = await buffer(await promisify(zip.openReadStream).call(zip, entry));
    if (crc32(content) !== entry.crc32 || files.has(entry.fileName))
      throw new Error(`${entry.fileName} is damaged, or there twice`);
    files.set(entry.fileName, content);
  }

  const index = JSON.parse(String(files.get('palace.json')));
  const paths = [...files.keys()].filter(path => path.includes('/'));
  if (paths.length !== index.files.length) throw new Error('palace.json lists other files');
  for (const { path, sha256 } of index.files)
    if (createHash('sha256').update(files.get(path)!).digest('hex') !== sha256)
      throw new Error(`${path} has another checksum`);
  return { index, files, paths };
}

// The phone's folders, and the libraries that work in them, each as strict as on the system at hand.
import { createHash, randomUUID } from 'node:crypto';
import { constants, existsSync, mkdirSync, mkdtempSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const isIos = () => require('react-native').Platform.OS === 'ios';

const uriOf = path => pathToFileURL(path).href;

const home = mkdtempSync(`${tmpdir()}/palace-phone-`);
const TEMPORARY = `${home}/tmp`;
const dirs = {
  DocumentDir: `${home}/Documents`,
  CacheDir: `${home}/Caches`,
};
for (const folder of [TEMPORARY, ...Object.values(dirs)]) mkdirSync(folder);

/** All in the folders that the system may empty, but the cache of pictures and the export. */
export const temporaryFiles = async () =>
  [...(await readdir(TEMPORARY)), ...(await readdir(dirs.CacheDir))].filter(
    name => !['pictures', 'export'].includes(name),
  );

export const blobUtil = {
  fs: {
    dirs,
    slice: async (from, to, start, end) =>
      writeFile(to, (await readFile(from)).subarray(start, end)),
    stat,
    df: jest.fn(async () => (isIos() ? { free: 1e10 } : { internal_free: '10000000000' })),
    mkdir,
    readFile,
    writeFile,
    ls: readdir,
    cp: (from, to) => copyFile(from, to, isIos() ? constants.COPYFILE_EXCL : 0),
    exists: async path => existsSync(path),
    unlink: path => rm(path, { recursive: true, force: isIos() }),
    hash: async (path, algorithm) =>
      createHash(algorithm)
        .update(await readFile(path))
        .digest('hex'),
  },
};

/** What the photo picker answers, once it has made its copies. */
export async function pickedAs(content) {
  const newCopy = () =>
    isIos()
      ? `${TEMPORARY}/${randomUUID()}.jpg`
      : `${dirs.CacheDir}/rn_image_picker_lib_temp_${randomUUID()}.jpg`;
  const copies = isIos() ? [newCopy()] : [newCopy(), newCopy()];
  for (const path of copies) await writeFile(path, content);
  return { assets: [{ uri: uriOf(copies[0]), fileName: 'photo.jpg', type: 'image/jpg' }] };
}

export const keepLocalCopy = ({ files }) =>
  Promise.all(
    files.map(async ({ uri, fileName }) => {
      const folder = `${dirs.CacheDir}/${randomUUID()}`;
      await mkdir(folder);
      await copyFile(fileURLToPath(uri.replace('content:', 'file:')), `${folder}/${fileName}`);
      return { status: 'success', localUri: uriOf(`${folder}/${fileName}`) };
    }),
  );

/** What the user has saved outside the app, by name. */
export const savedDocuments = {};

export async function saveDocuments({ sourceUris: [uri], fileName, mimeType }) {
  if (!isIos() && !mimeType) throw new Error('MIME type could not be determined from the URI');
  const path = fileURLToPath(uri);
  savedDocuments[isIos() ? basename(path) : fileName] = await readFile(path);
  return [{ error: null }];
}

export async function sizeOfPicture(uri) {
  try {
    return (await require('sharp')(fileURLToPath(uri)).metadata()).autoOrient;
  } catch (error) {
    if (isIos()) return { width: 0, height: 0 };
    throw error;
  }
}

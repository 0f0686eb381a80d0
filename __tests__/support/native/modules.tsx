// Stand-ins for what only a phone has. All else in these tests is the real app and the real server.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-device-info', () => ({
  isLowRamDevice: jest.fn(() => false),
  getTotalMemorySync: () => 4e9,
}));

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
  launchCamera: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  keepLocalCopy: async ({ files }) =>
    files.map(({ uri }) => ({ status: 'success', localUri: uri.replace('content:', 'file:') })),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  Video: { compress: jest.fn() },
  createVideoThumbnail: jest.fn(),
}));

jest.mock('react-native-nitro-sound', () => ({ createSound: () => require('../sound').recorder }));

jest.mock('react-native-video', () => require('../sound').Video);

jest.mock('@react-native-community/slider', () => require('react-native').View);

jest.mock('react-native-keychain', () => {
  let kept = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => kept,
    setGenericPassword: async (username, password) => (kept = { username, password }),
    resetGenericPassword: async () => (kept = false),
  };
});

jest.mock('react-native-webview', () => ({ WebView: require('../web-view').WebView }));

jest.mock('react-native-blob-util', () => {
  const { createHash } = require('node:crypto');
  const { existsSync, mkdtempSync } = require('node:fs');
  const { copyFile, mkdir, readdir, readFile, rm, stat, writeFile } = require('node:fs/promises');
  const newFolder = () => mkdtempSync(`${require('node:os').tmpdir()}/palace-phone-`);
  async function send(method, url, headers, file) {
    const reply = await fetch(url, { method, headers, body: file && (await readFile(file.path)) });
    const text = await reply.text();
    return {
      info: () => ({ status: reply.status, headers: Object.fromEntries(reply.headers) }),
      text: () => text,
    };
  }
  return {
    wrap: path => ({ path }),
    config: require('../downloading').configureDownload,
    fetch(...request) {
      const reply = send(...request);
      return Object.assign(reply, { uploadProgress: () => reply });
    },
    fs: {
      dirs: { CacheDir: newFolder(), DocumentDir: newFolder() },
      slice: async (from, to, start, end) =>
        writeFile(to, (await readFile(from)).subarray(start, end)),
      stat,
      df: jest.fn(async () => ({ free: 1e10 })),
      mkdir,
      readFile,
      writeFile,
      ls: readdir,
      cp: copyFile,
      exists: async path => existsSync(path),
      unlink: path => rm(path, { recursive: true, force: true }),
      hash: async (path, algorithm) =>
        createHash(algorithm)
          .update(await readFile(path))
          .digest('hex'),
    },
  };
});

global.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:${blob.type};base64,${Buffer.from(await blob.arrayBuffer()).toString(
      'base64',
    )}`;
    this.onload();
  }
};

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

jest.mock('react-native-keychain', () => {
  let kept = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => kept,
    setGenericPassword: async (username, password) => (kept = { username, password }),
    resetGenericPassword: async () => (kept = false),
  };
});

jest.mock('react-native-webview', () => ({ WebView: require('./web-view').WebView }));

jest.mock('react-native-blob-util', () => {
  const { readFile, unlink, writeFile } = require('node:fs/promises');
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
    fetch(...request) {
      const reply = send(...request);
      return Object.assign(reply, { uploadProgress: () => reply });
    },
    fs: {
      dirs: { CacheDir: require('node:os').tmpdir() },
      slice: async (from, to, start, end) =>
        writeFile(to, (await readFile(from)).subarray(start, end)),
      unlink,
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

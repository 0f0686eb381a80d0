// Stand-ins for what only a phone has. All else in these tests is the real app and the real server.

jest.mock('@react-native-async-storage/async-storage', () => {
  const mock = require('@react-native-async-storage/async-storage/jest');
  const store = mock.default;
  for (const method of ['getMany', 'removeMany']) {
    const withoutLimit = store[method];
    store[method] = async keys => {
      if (keys.length > 999) throw new Error('too many SQL variables');
      return withoutLimit(keys);
    };
  }
  return mock;
});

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
  saveDocuments: jest.fn(require('../disk').saveDocuments),
  keepLocalCopy: require('../disk').keepLocalCopy,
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

jest.mock('@sayem314/react-native-keep-awake', () => {
  const display = { staysOn: false };
  return {
    display,
    activateKeepAwake: () => (display.staysOn = true),
    deactivateKeepAwake: () => (display.staysOn = false),
  };
});

jest.mock('react-native-blob-util', () => ({
  ...require('../disk').blobUtil,
  ...require('../transfers').blobUtil,
}));

jest.mock('react-native/Libraries/Image/NativeImageLoaderIOS', () => ({
  __esModule: true,
  default: { getSize: async uri => Object.values(await require('../disk').sizeOfPicture(uri)) },
}));

jest.mock('react-native/Libraries/Image/NativeImageLoaderAndroid', () => ({
  __esModule: true,
  default: { getSize: uri => require('../disk').sizeOfPicture(uri) },
}));

global.FileReader = class {
  async readAsDataURL(blob) {
    // Android's fetch gives a blob no type.
    const type = require('../disk').isIos() ? blob.type : 'application/octet-stream';
    this.result = `data:${type};base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
};

jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: () => true, create: jest.fn(), get: jest.fn() },
}));

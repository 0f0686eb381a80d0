export const PasskeysScreen = (): null => null;

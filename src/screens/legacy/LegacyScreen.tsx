export const LegacyScreen = (): null => null;

export const PersonScreen = (): null => null;

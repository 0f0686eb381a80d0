export const ShoeboxScreen = (): null => null;

export const WaitingScreen = (): null => null;

export const VerifierScreen = (): null => null;

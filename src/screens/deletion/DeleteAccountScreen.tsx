export const DeleteAccountScreen = (): null => null;

export const InvitationScreen = (): null => null;

export const RoomAccessScreen = (): null => null;

export const ExportScreen = (): null => null;

export interface LegacyTables {}

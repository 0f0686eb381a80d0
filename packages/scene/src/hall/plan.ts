// The hall's measures, in metres.

export const HALF_WIDTH = 4.9;
export const COLUMN_LINE = 4.36;
export const COLUMN_HEIGHT = 6.7;
export const SPRING = 7.62;
export const VAULT_RADIUS = 4.45;

export const COFFER = 1.2;
export const COFFERS_ACROSS = 11;
/** The width of the arch that joins each pair of columns. */
export const BAND = 0.8;

export const lengthOf = (coffers: number): number => coffers * COFFER + BAND;
export const BAY_COFFERS = 4;
export const BAY = lengthOf(BAY_COFFERS);
export const VESTIBULE_COFFERS = 6;
export const VESTIBULE = lengthOf(VESTIBULE_COFFERS);

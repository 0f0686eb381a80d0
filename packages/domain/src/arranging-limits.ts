// Apart from the schemas, so that a screen can name a limit without loading the validator.

export const KEEP_DELETED_DAYS = 30;
export const SEARCH_MAX_CHARS = 200;
export const SEARCH_MAX_RESULTS = 60;
/** Enough to gather from many rooms, and few enough for one short transaction. */
export const ARRANGE_MAX_MEMORIES = 400;
/** Far more than a family's albums hold, and few enough to be put in order on an old tablet. */
export const SHOEBOX_MAX_FILES = 5000;

export const REM_PX = 16;

/** Font size and line height, before the reader's own text size is applied. */
export const TYPE_PX = {
  label: [18, 22],
  body: [18, 26],
  lead: [20, 28],
  heading: [24, 30],
  title: [30, 36],
  display: [36, 42],
} as const;

/** iOS offers more, at which not even one word fits a line. */
export const MOST_TEXT_SCALE = 2;

export const RADIUS_PX = { field: 12, button: 14, card: 20, float: 28 } as const;

/** The widest that a column of each kind grows. */
export const COLUMN_PX = { dialog: 560, reading: 680, page: 1120 } as const;

/** From this width on, screens lay out in columns. */
export const WIDE_FROM_PX = 760;

export const CRAMPED_BELOW_PX = 300;

export const FLOAT_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.16)';

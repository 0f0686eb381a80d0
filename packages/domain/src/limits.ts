export const LOCALES = ['en', 'nl', 'de', 'fr', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

/** The one list of wings. Each has a folder in the scene package and its words in the locales. */
export const WING_THEMES = ['roots', 'home', 'craft', 'travels', 'passions'] as const;
export type WingTheme = (typeof WING_THEMES)[number];

export const DISPLAY_FORMS = ['frame', 'album', 'screen', 'orb'] as const;
export type DisplayForm = (typeof DISPLAY_FORMS)[number];

export const SLOTS_PER_ROOM = 40;
export const PAINTINGS_PER_CORRIDOR = 12;

export const NAME_MAX_CHARS = 80;
export const TITLE_MAX_CHARS = 120;
export const STORY_MAX_CHARS = 20_000;

// Sizes are decimal, as storage is sold.
export const QUOTA_BYTES = { free: 1e9, keeper: 50e9 } as const;
export const PHOTO_MAX_BYTES = 25e6;
export const PHOTO_MAX_PIXELS = 120e6;
/** Also the limit for a voice note, which may come uncompressed. */
export const VIDEO_MAX_BYTES = 500e6;
export const VIDEO_MAX_SECONDS = 300;
export const VOICE_MAX_SECONDS = 600;
export const DUPLICATES_PER_QUESTION = 1000;

/** The long side of each derived copy. A smaller photo is never enlarged. */
export const PICTURE_SIDE_PX = { wall: 320, near: 1280, full: 4096 } as const;
export type PictureSize = keyof typeof PICTURE_SIDE_PX;

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_VALID_MINUTES = 30;

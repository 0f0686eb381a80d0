import type { WingTheme } from '@palace/domain';

export interface WingText {
  name: string;
  /** The default title of the wing's corridor. */
  corridor: string;
  blurb: string;
  /** Suggestions. The first is the default title of the wing's first room. */
  roomNames: string[];
  /** Ideas for a memory, short enough to be lettered in an empty slot. */
  prompts: string[];
}

export type WingTexts = Record<WingTheme, WingText>;

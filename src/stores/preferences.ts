import type { Locale } from '@palace/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceLocale } from '@/lib/text/device-locale';
import { storage } from '@/platform/storage';

interface Preferences {
  /** The device's at first, and the account's once someone has signed in. */
  locale: Locale;
  showsDailyCard: boolean;
  /** The hour of the daily reminder, once someone has asked for one. */
  reminderHour: number | null;
  prefersList: boolean;
  knowsHowToMove: boolean;
  /** Where someone was heading when they asked for the sign-in mail, whose link opens a new tab. */
  pathAfterSignIn: string | null;
}

/** What this device remembers. Nothing in it is personal. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      locale: deviceLocale(),
      showsDailyCard: true,
      reminderHour: null,
      prefersList: false,
      knowsHowToMove: false,
      pathAfterSignIn: null,
    }),
    { name: 'preferences', storage: createJSONStorage(() => storage) },
  ),
);

import type { Reminders } from './reminder-types';

/** A closed page can't notify without a push service, so the web has the daily card alone. */
export const reminders: Reminders | undefined = undefined;

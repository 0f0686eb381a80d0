import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/** From 7:00 to 22:00, hours that no change to or from summer time skips or repeats. */
export const REMINDER_HOURS = Array.from({ length: 16 }, (_, index) => 7 + index);
export const FIRST_REMINDER_HOUR = 10;

/** iOS keeps 64 pending notifications, and the library is meant for up to 50 on Android. */
export const DAYS_AHEAD = 45;
/** The library refuses a time that has passed while it was being told. */
const LEAD_MS = 30_000;

/**
 * When to remind, one time for each local day with nothing hung. A repeating notification would
 * not do, since it cannot leave out today.
 */
export function reminderTimes(hour: number, now: number, hungAt: Iterable<string>): number[] {
  const hung = [...hungAt];
  return Array.from({ length: DAYS_AHEAD }, (_, days) => addDays(startOfDay(now), days))
    .filter(day => !hung.some(time => isSameDay(time, day)))
    .map(day => setHours(day, hour).getTime())
    .filter(time => time > now + LEAD_MS);
}

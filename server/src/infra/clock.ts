/** Milliseconds since 1970. Passed in, so that tests can skip to a deadline. */
export type Clock = () => number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const isoTime = (epochMs: number): string => new Date(epochMs).toISOString();

export const timeOrNull = (ms: number | null): string | null => (ms === null ? null : isoTime(ms));

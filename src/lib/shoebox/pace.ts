const WINDOW_MS = 60_000;
const ENOUGH_MS = 4000;

export interface Reading {
  at: number;
  bytesLeft: number;
}

/** The last minute's, so that a night with the lid closed does not count as a slow connection. */
export const withReading = (readings: readonly Reading[], latest: Reading): Reading[] => [
  ...readings.filter(({ at }) => latest.at - at <= WINDOW_MS),
  latest,
];

/** Rounded up. Null while there is too little to go by. */
export function minutesLeft(readings: readonly Reading[]): number | null {
  const [first] = readings;
  const last = readings[readings.length - 1];
  if (!first || last.at - first.at < ENOUGH_MS || last.bytesLeft >= first.bytesLeft) return null;
  const bytesPerMs = (first.bytesLeft - last.bytesLeft) / (last.at - first.at);
  return Math.max(1, Math.ceil(last.bytesLeft / bytesPerMs / 60_000));
}

/** Safari before 16.4 has no such lock, and a browser may refuse it to save its battery. */
export function holdScreenOn(): () => void {
  const lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  return () => {
    void lock?.then(held => held?.release());
  };
}

const TAB_LOCK = 'open-tab';
const FALL_QUIET_MS = 500;
const TAKE_OVER_WAIT_MS = 3000;
/** Surface patterns and reflections follow the first picture of a room. */
const AFTER_SHOWN_MS = 1000;
const WITHOUT_SCENE_MS = 3000;
const FAILED_SCENE_MS = 30_000;

/** Missing in some private windows, and under Apple's Lockdown Mode. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

const pause = (ms: number): Promise<void> => new Promise(done => setTimeout(done, ms));

/**
 * A new release waits while any tab runs the old one, whose files it would delete. It takes over
 * when the only tab starts: before the app is on screen, so before anything can have been typed.
 */
export async function takeWaitingRelease(): Promise<void> {
  if (!workers) return;
  void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  const waiting = workers.controller && (await workers.getRegistration())?.waiting;
  if (!waiting) return;
  const { held = [], pending = [] } = await navigator.locks.query();
  if ([...held, ...pending].filter(({ name }) => name === TAB_LOCK).length > 1) return;

  // Chrome puts off the change while the old worker is still answering requests.
  if (document.readyState !== 'complete')
    await new Promise(loaded => addEventListener('load', loaded));
  await pause(FALL_QUIET_MS);
  const handleTakeOver = (): void => location.reload();
  workers.addEventListener('controllerchange', handleTakeOver);
  waiting.postMessage({ type: 'SKIP_WAITING' });
  await pause(TAKE_OVER_WAIT_MS);
  workers.removeEventListener('controllerchange', handleTakeOver);
}

function roomShown(): Promise<void> {
  return new Promise(done =>
    new PerformanceObserver(marks => marks.getEntriesByName('room-shown').length && done()).observe(
      { type: 'mark' },
    ),
  );
}

/** Installs the service worker, late enough that its downloads never hold up the first room. */
export async function keepAppOnDevice(opensScene: boolean): Promise<void> {
  await Promise.race([
    roomShown().then(() => pause(AFTER_SHOWN_MS)),
    pause(opensScene ? FAILED_SCENE_MS : WITHOUT_SCENE_MS),
  ]);
  // Refused where the certificate is not trusted. The app then needs the server to start.
  await workers?.register('/app/worker.js', { scope: '/' }).catch(() => undefined);
}

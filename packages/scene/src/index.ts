import type { SceneEvent, SceneHandle } from './protocol';
import { Director } from './visit/director';

export { preloadSpace } from './visit/yard';

/** Fills `container`, which must be positioned, with the palace. Nothing shows until the first `show`. */
export function mountScene(
  container: HTMLElement,
  onEvent: (event: SceneEvent) => void,
): SceneHandle {
  try {
    const director = new Director(container, onEvent);
    director.emit({ type: 'ready' });
    return director;
  } catch {
    queueMicrotask(() => onEvent({ type: 'failed', reason: 'no-graphics' }));
    return { send: () => undefined, dispose: () => undefined };
  }
}

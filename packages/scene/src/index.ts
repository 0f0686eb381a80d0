import type { SceneEvent, SceneHandle } from './protocol';
import { Usher } from './visit/usher';

export { preloadSpace } from './visit/yard';

/** Fills `container`, which must be positioned, with the palace. Nothing shows until the first `show`. */
export function mountScene(
  container: HTMLElement,
  onEvent: (event: SceneEvent) => void,
): SceneHandle {
  try {
    const usher = new Usher(container, onEvent);
    usher.emit({ type: 'ready' });
    return usher;
  } catch {
    queueMicrotask(() => onEvent({ type: 'failed', reason: 'no-graphics' }));
    return { send: () => undefined, dispose: () => undefined };
  }
}

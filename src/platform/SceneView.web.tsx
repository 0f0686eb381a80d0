import type { SceneEvent, SceneHandle } from '@palace/scene/protocol';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { SceneViewProps } from './scene-view-props';

export function SceneView({ ref, onEvent }: SceneViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const scene = useRef<SceneHandle>(null);
  useImperativeHandle(ref, () => ({ send: command => scene.current?.send(command) }), []);

  const handleEvent = useEffectEvent((event: SceneEvent) => {
    if (event.type === 'shown') performance.mark('room-shown');
    // A button that was clicked earlier would otherwise keep Enter from the scene.
    if (event.type === 'touched') (document.activeElement as HTMLElement | null)?.blur();
    onEvent(event);
  });

  useEffect(() => {
    let isMounted = true;
    // Deferred, so that the handle exists by the time an event is answered.
    const report = (event: SceneEvent): void =>
      queueMicrotask(() => isMounted && handleEvent(event));
    import('@palace/scene')
      .then(({ mountScene }) => {
        if (isMounted && container.current) scene.current = mountScene(container.current, report);
      })
      .catch(() => report({ type: 'failed', reason: 'load' }));
    return () => {
      isMounted = false;
      scene.current?.dispose();
      scene.current = null;
    };
  }, []);

  return <div ref={container} className="absolute inset-0" />;
}

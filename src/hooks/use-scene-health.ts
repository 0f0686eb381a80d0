import { useState } from 'react';

import type { SceneFailure } from '@/components/walk/SceneStage';
import { isLowOnMemory } from '@/platform/device';

type Fallback = 'noGraphics' | 'stopped' | 'lowMemory';

interface SceneHealth {
  /** The scene's key: a new one mounts it afresh. */
  life: number;
  /** Why the list has taken over. */
  fallback?: Fallback;
  handleFailure: (reason: SceneFailure) => void;
  tryAgain: () => void;
}

/** A scene that dies gets one more life. After that, or with no graphics, the list takes over. */
export function useSceneHealth(): SceneHealth {
  const [life, setLife] = useState(0);
  const [fallback, setFallback] = useState<Fallback | undefined>(() =>
    isLowOnMemory() ? 'lowMemory' : undefined,
  );

  function handleFailure(reason: SceneFailure): void {
    if (reason === 'no-graphics') setFallback('noGraphics');
    else if (life > 0) setFallback('stopped');
    else setLife(1);
  }

  return { life, fallback, handleFailure, tryAgain: () => setFallback(undefined) };
}

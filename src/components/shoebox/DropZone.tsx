import type { NavigationState } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useEffect, useState } from 'react';

import { isLitter } from '@/lib/shoebox/litter';
import { watchDrops } from '@/platform/drops';
import type { PickedFile } from '@/platform/files';

const DropVeil = lazy(async () => ({ default: (await import('./DropVeil')).DropVeil }));
const DropLanding = lazy(async () => ({ default: (await import('./DropLanding')).DropLanding }));

/** Takes files that are dropped or pasted anywhere in the app. */
export function DropZone({ state }: { state: NavigationState }): ReactElement {
  const [isOver, setIsOver] = useState(false);
  const [files, setFiles] = useState<PickedFile[]>();
  useEffect(() => watchDrops({ ignores: isLitter, onHover: setIsOver, onFiles: setFiles }), []);
  return (
    <Suspense>
      {isOver && <DropVeil />}
      {files && <DropLanding files={files} state={state} onDone={() => setFiles(undefined)} />}
    </Suspense>
  );
}

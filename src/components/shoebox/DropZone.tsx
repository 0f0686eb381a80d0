import type { Palace } from '@palace/domain';
import type { NavigationState } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactElement, Suspense, useEffect, useState } from 'react';

import { palacesQuery } from '@/lib/api/queries';
import { findSite, mayHangIn } from '@/lib/palace/sites';
import { isLitter } from '@/lib/shoebox/litter';
import { spaceIdOf } from '@/navigation/walk-routes';
import { watchDrops } from '@/platform/drops';
import type { PickedFile } from '@/platform/files';

const DropVeil = lazy(async () => ({ default: (await import('./DropVeil')).DropVeil }));
const DropLanding = lazy(async () => ({ default: (await import('./DropLanding')).DropLanding }));

/** In the space that is on screen or, with none, in every palace. */
function onlyLooks(palaces: Palace[], state: NavigationState): boolean {
  const site = findSite(palaces, spaceIdOf(state.routes[state.index]) ?? '');
  if (site) return site.room ? !mayHangIn(site) : site.palace.role === 'viewer';
  return palaces.length > 0 && palaces.every(({ role }) => role === 'viewer');
}

/** Takes files that are dropped or pasted anywhere in the app. */
export function DropZone({ state }: { state: NavigationState }): ReactElement {
  const [isOver, setIsOver] = useState(false);
  const [files, setFiles] = useState<PickedFile[]>();
  const isViewer = onlyLooks(useQuery(palacesQuery).data ?? [], state);
  useEffect(() => watchDrops({ ignores: isLitter, onHover: setIsOver, onFiles: setFiles }), []);
  return (
    <Suspense>
      {isOver && !isViewer && <DropVeil />}
      {files && (
        <DropLanding
          files={files}
          state={state}
          isViewer={isViewer}
          onDone={() => setFiles(undefined)}
        />
      )}
    </Suspense>
  );
}

import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { palacesQuery } from '@/lib/api/queries';

const StillHere = lazy(async () => ({ default: (await import('./StillHere')).StillHere }));

/** For a tablet that stays open for weeks. */
const ASK_AGAIN_MS = 15 * 60_000;

/** The list of palaces already tells an owner of a handover, so until there is one this loads nothing. */
export function HandoverWatch(): ReactElement | null {
  const { data: passing } = useQuery({
    ...palacesQuery,
    refetchInterval: ASK_AGAIN_MS,
    select: palaces => palaces.find(({ status }) => status === 'in_handover')?.name,
  });
  // Keeps the page up for its thanks, when the list no longer has a handover.
  const [answeredFor, setAnsweredFor] = useState<string>();
  const [isWavedOn, setIsWavedOn] = useState(false);
  if (isWavedOn && !passing) setIsWavedOn(false);

  function handleClose(): void {
    setAnsweredFor(undefined);
    setIsWavedOn(true);
  }

  const palaceName = answeredFor ?? passing;
  if (!palaceName || isWavedOn) return null;
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <StillHere
          palaceName={palaceName}
          onAnswering={() => setAnsweredFor(palaceName)}
          onClose={handleClose}
        />
      </Suspense>
    </ErrorBoundary>
  );
}

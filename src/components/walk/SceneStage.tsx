import type { SceneEvent, SceneSettings, Space, Stop } from '@palace/scene/protocol';
import { lazy, type ReactElement, Suspense, useEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import type { Visit } from '@/hooks/use-spaces';
import { isOffline, watchOffline } from '@/lib/offline/reach';
import type { Director } from '@/lib/walk/director';
import { exhibitsOf } from '@/lib/walk/spaces';
import { SceneView } from '@/platform/SceneView';
import type { ScenePort } from '@/platform/scene-view-props';
import { stopTour, takeControl, useWalk } from '@/stores/walk';

import { TourGuide, type TourGuideHandle } from './TourGuide';

const StudiedMemory = lazy(async () => ({
  default: (await import('./StudiedMemory')).StudiedMemory,
}));

export type SceneFailure = Extract<SceneEvent, { type: 'failed' }>['reason'];

interface Props extends Omit<SceneSettings, 'reducedMotion'> {
  director: Director;
  /** While the next one is on its way, the scene keeps showing the last. */
  visit?: Visit;
  fetchAhead: (doorId: string) => Promise<Space | undefined>;
  onChosen: (stop: Stop) => void;
  onFailed: (reason: SceneFailure) => void;
}

/** One life of the scene: it passes the app's state in as commands, and the scene's events out. */
export function SceneStage({
  director,
  visit,
  fetchAhead,
  onChosen,
  onFailed,
  active,
  fixedResolution,
  joystick,
}: Props): ReactElement {
  const port = useRef<ScenePort>(null);
  const guide = useRef<TourGuideHandle>(null);
  // A count, because a WebView may start its page again by itself.
  const [starts, setStarts] = useState(0);
  const reducedMotion = useReducedMotion();
  const awaitedId = useWalk(walk => walk.awaitedMemoryId);
  const studied = useWalk(walk => walk.studied);
  const spaceId = visit?.space.id;
  const hungIds = visit?.memories.map(({ id }) => id).join();
  const studiedMemory =
    active && visit?.space.kind === 'room'
      ? visit.memories.find(({ id }) => id === studied?.exhibitId)
      : undefined;

  useEffect(() => () => director.attach(null), [director]);

  useEffect(() => watchOffline(() => isOffline() || director.showAgain()), [director]);

  useEffect(() => {
    if (starts > 0)
      director.send({
        type: 'settings',
        settings: { active, fixedResolution, joystick, reducedMotion },
      });
  }, [director, starts, active, fixedResolution, joystick, reducedMotion]);

  useEffect(() => {
    useWalk.setState({ facing: null });
  }, [spaceId]);

  useEffect(() => stopTour, [active, spaceId, hungIds]);

  useEffect(() => {
    if (starts === 0 || !visit) return;
    const awaited = active ? exhibitsOf(visit.space).find(({ id }) => id === awaitedId) : undefined;
    director.show(visit.space, visit.site.room?.coverMemoryId, awaited?.id);
    if (awaited) useWalk.setState({ awaitedMemoryId: null });
  }, [director, starts, visit, active, awaitedId]);

  async function prepare(doorId: string): Promise<void> {
    const space = await fetchAhead(doorId);
    if (space) director.send({ type: 'prepare', space });
  }

  function handleEvent(event: SceneEvent): void {
    switch (event.type) {
      case 'ready':
        useWalk.setState({ studied: null });
        director.attach(command => port.current?.send(command));
        return setStarts(count => count + 1);
      case 'need-pictures':
        return director.supply(event.pictures, event.size);
      case 'shown':
        if (visit?.space.id === event.spaceId && visit.space.kind !== 'hall')
          void prepare(visit.space.exit.id);
        return;
      case 'approaching':
        void prepare(event.doorId);
        return;
      case 'facing':
        return useWalk.setState({ facing: event.stop });
      case 'arrived':
        return guide.current?.arrived(event.stop);
      case 'studying':
        return useWalk.setState({ studied: event.studied });
      case 'chosen':
        return active ? onChosen(event.stop) : undefined;
      case 'touched':
        return takeControl();
      case 'rested':
        return director.rest(event.spaceId, event.pose);
      case 'failed':
        return onFailed(event.reason);
    }
  }

  return (
    <View className="absolute inset-0 overflow-hidden bg-stage">
      <SceneView ref={port} onEvent={handleEvent} />
      {starts > 0 && visit && (
        <TourGuide key={starts} ref={guide} director={director} visit={visit} />
      )}
      {studied && studiedMemory && (
        <ErrorBoundary fallback={null}>
          <Suspense>
            <StudiedMemory
              key={studiedMemory.id}
              memory={studiedMemory}
              corners={studied.corners}
            />
          </Suspense>
        </ErrorBoundary>
      )}
    </View>
  );
}

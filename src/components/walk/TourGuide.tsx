import type { Stop } from '@palace/scene/protocol';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { useMediaSource } from '@/hooks/use-media-source';
import { useScreenOn } from '@/hooks/use-screen-on';
import type { Visit } from '@/hooks/use-spaces';
import { voicePath } from '@/lib/api/voices';
import type { Hung } from '@/lib/queue/types';
import type { Director } from '@/lib/walk/director';
import { exhibitsOf } from '@/lib/walk/spaces';
import { AFTER_VOICE_MS, Tour } from '@/lib/walk/tour';
import { Sound } from '@/platform/Sound';
import { stopTour, useWalk } from '@/stores/walk';

export interface TourGuideHandle {
  arrived: (stop: Stop) => void;
}

interface Props {
  ref: Ref<TourGuideHandle>;
  director: Director;
  visit: Visit;
}

const hasVoice = ({ voiceStatus, waiting }: Hung): boolean => voiceStatus === 'ready' && !waiting;

/** Leads the tour, and plays the voice note of each memory that it stops at. */
export function TourGuide({ ref, director, visit }: Props): ReactElement | null {
  const tour = useRef<Tour>(null);
  const isTouring = useWalk(walk => walk.isTouring);
  useScreenOn(isTouring);
  const [speaking, setSpeaking] = useState<Hung>();
  // One player for the whole tour, made by the tap that starts it: Safari lets no later one sound.
  const loaded = speaking ?? visit.memories.find(hasVoice);
  const source = useMediaSource(loaded ? voicePath(loaded) : '');

  const startTour = useEffectEvent(
    () =>
      new Tour(
        exhibitsOf(visit.space),
        useWalk.getState().facing,
        command => {
          setSpeaking(undefined);
          director.send(command);
        },
        stopTour,
      ),
  );
  useEffect(() => {
    if (!isTouring) return;
    const started = (tour.current = startTour());
    return () => {
      started.stop();
      setSpeaking(undefined);
    };
  }, [isTouring]);

  useImperativeHandle(ref, () => ({
    arrived(stop) {
      if (!isTouring || stop.kind !== 'exhibit') return;
      tour.current?.linger();
      setSpeaking(visit.memories.find(memory => memory.id === stop.id && hasVoice(memory)));
    },
  }));

  function handleEnd(): void {
    setSpeaking(undefined);
    tour.current?.linger(AFTER_VOICE_MS);
  }

  if (!isTouring || !loaded || !source) return null;
  return (
    <Sound
      ref={null}
      source={source}
      isPlaying={!!speaking}
      onProgress={() => speaking && tour.current?.linger()}
      onInterrupted={() => setSpeaking(undefined)}
      onEnd={handleEnd}
      onFail={() => setSpeaking(undefined)}
    />
  );
}

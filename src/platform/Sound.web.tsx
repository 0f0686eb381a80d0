import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

import type { SoundProps } from './sound-types';

/** Plays a recording, and draws nothing. */
export function Sound({
  ref,
  source,
  isPlaying,
  onProgress,
  onInterrupted,
  onEnd,
  onFail,
}: SoundProps): ReactElement {
  const audio = useRef<HTMLAudioElement>(null);
  useImperativeHandle(ref, () => ({
    seek(seconds) {
      if (audio.current) audio.current.currentTime = seconds;
    },
  }));
  useEffect(() => {
    // It also rejects when paused at once. A real failure comes as the element's error.
    if (isPlaying) audio.current?.play().catch(() => {});
    else audio.current?.pause();
  }, [isPlaying, source.uri]);
  return (
    <audio
      ref={audio}
      src={source.uri}
      preload="metadata"
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onPause={event => event.currentTarget.paused && onInterrupted()}
      onEnded={onEnd}
      onError={onFail}
    />
  );
}

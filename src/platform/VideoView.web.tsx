import { type ReactElement, useEffect, useRef } from 'react';

import type { VideoViewProps } from './sound-types';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Fills its parent, with the browser's own controls. */
export function VideoView({
  source,
  label,
  startsAtOnce,
  maySound,
  onPlay,
  onLength,
  onFail,
}: VideoViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (!maySound) video.current?.pause();
  }, [maySound]);
  useEffect(() => {
    // It takes the place of the button that had the focus.
    if (startsAtOnce) video.current?.focus();
  }, [startsAtOnce]);
  return (
    <video
      ref={video}
      src={source.uri}
      aria-label={label}
      controls
      playsInline
      autoPlay={startsAtOnce}
      preload="metadata"
      onPlay={onPlay}
      onLoadedMetadata={({ currentTarget: { videoWidth, duration } }) => {
        // A browser that lacks the picture's codec plays the sound alone, with no error.
        if (videoWidth === 0) onFail();
        if (Number.isFinite(duration)) onLength?.(duration);
      }}
      onError={onFail}
      style={FILL}
    />
  );
}

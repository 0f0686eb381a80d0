import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import { useMicrophoneHasSession } from './audio-session';
import type { VideoViewProps } from './sound-types';

/** Fills its parent, with the system's own controls. */
export function VideoView({
  source,
  label,
  startsAtOnce,
  maySound,
  onPlay,
  onLength,
  onFail,
}: VideoViewProps): ReactElement {
  const isRecording = useMicrophoneHasSession();
  const video = useRef<VideoRef>(null);
  useEffect(() => {
    if (!maySound) video.current?.pause();
  }, [maySound]);
  return (
    <Video
      ref={video}
      source={source}
      accessibilityLabel={label}
      controls
      paused={!startsAtOnce}
      resizeMode="contain"
      disableAudioSessionManagement={isRecording}
      ignoreSilentSwitch="ignore"
      onPlaybackStateChanged={({ isPlaying }) => isPlaying && onPlay()}
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || video.current?.pause()}
      onLoad={({ duration }) => onLength?.(duration)}
      onError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}

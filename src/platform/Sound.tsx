import { type ReactElement, useImperativeHandle, useRef } from 'react';
import Video, { type VideoRef } from 'react-native-video';

import { useMicrophoneHasSession } from './audio-session';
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
  const isRecording = useMicrophoneHasSession();
  const player = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seek: seconds => player.current?.seek(seconds) }));
  return (
    <Video
      ref={player}
      source={source}
      paused={!isPlaying}
      disableAudioSessionManagement={isRecording}
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onAudioBecomingNoisy={onInterrupted}
      // Android would play on through a call.
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || onInterrupted()}
      onEnd={onEnd}
      onError={onFail}
    />
  );
}

import type { Ref } from 'react';

import type { PickedFile } from './files';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoViewProps {
  source: MediaSource;
  label: string;
  /** Otherwise it waits at its first frame. */
  startsAtOnce?: boolean;
  /** It pauses when this turns false. */
  maySound: boolean;
  onPlay: () => void;
  onLength?: (seconds: number) => void;
  onFail: () => void;
}

export interface SilentVideoProps {
  source: MediaSource;
  /** A 4 × 4 transform about its middle. */
  matrix: number[];
  /** It has ended or cannot be played, and the poster beneath should show again. */
  onOver: () => void;
}

export interface SoundHandle {
  seek: (seconds: number) => void;
}

export interface SoundProps {
  ref: Ref<SoundHandle>;
  source: MediaSource;
  isPlaying: boolean;
  onProgress: (seconds: number) => void;
  /** The system paused it, as when headphones are pulled out. */
  onInterrupted: () => void;
  onEnd: () => void;
  onFail: () => void;
}

export interface SeekBarProps {
  label: string;
  /** The position in words. */
  valueText: string;
  position: number;
  seconds: number;
  colour: string;
  onSeek: (seconds: number) => void;
}

export const SAMPLE_EVERY_MS = 100;

export interface RecordingListener {
  /** `decibels` is 0 at the loudest, and negative below it. */
  onSample: (seconds: number, decibels: number) => void;
  /** The microphone was taken away. The recording has to be stopped, and is whole up to here. */
  onInterrupted: () => void;
  /** Every few seconds in a browser, which may be closed at any time: all that was said until now. */
  onSoFar?: (take: PickedFile) => void;
}

export interface Recording {
  stop: () => Promise<PickedFile>;
}

export type RecordingStart = Recording | 'denied' | 'unavailable';

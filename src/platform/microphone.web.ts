import type { PickedFile } from './files';
import { type RecordingListener, type RecordingStart, SAMPLE_EVERY_MS } from './sound-types';

const SO_FAR_EVERY_MS = 5000;
/** Any slice makes the recorder write a stream, which is whole wherever it ends. */
const ENDLESS_SLICE_MS = 3_600_000;

/** Where the microphone can be allowed. A page has no way to open a browser's settings. */
export const openSettings: (() => void) | undefined = undefined;

/** Browsers that can't tell beforehand say no when they are asked to record. */
export function watchDenial(onChange: (isDenied: boolean) => void): () => void {
  const watching = new AbortController();
  navigator.permissions?.query({ name: 'microphone' }).then(
    status => {
      const report = (): void => onChange(status.state === 'denied');
      status.addEventListener('change', report, { signal: watching.signal });
      report();
    },
    () => {},
  );
  return () => watching.abort();
}

function decibelsOf(analyser: AnalyserNode): number {
  const wave = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(wave);
  return 10 * Math.log10(wave.reduce((sum, value) => sum + value ** 2, 0) / wave.length);
}

/** Without an address, which would hold it in memory. */
function takeOf(parts: Blob[], seconds: number): PickedFile & { blob: Blob } {
  const blob = new Blob(parts, { type: parts[0]?.type });
  const name = blob.type.includes('mp4') ? 'voice.m4a' : 'voice.webm';
  return { kind: 'voice', name, blob, bytes: blob.size, uri: '', seconds };
}

function record(
  stream: MediaStream,
  audio: AudioContext,
  listener: RecordingListener,
): RecordingStart {
  const recorder = new MediaRecorder(stream);
  // Long enough to hear all that was said since the last sample.
  const analyser = new AnalyserNode(audio, { fftSize: 4096 });
  audio.createMediaStreamSource(stream).connect(analyser);
  const startedAt = performance.now();
  const elapsed = (): number => (performance.now() - startedAt) / 1000;
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => {
    parts.push(data);
    if (recorder.state === 'recording') listener.onSoFar?.(takeOf(parts, elapsed()));
  };
  const stopped = new Promise(resolve => recorder.addEventListener('stop', resolve));
  // It stops by itself when the microphone is unplugged.
  recorder.onstop = listener.onInterrupted;
  // Parts are asked for, since Chromium ends a slice of its own inside a block, as if damaged.
  recorder.start(listener.onSoFar && ENDLESS_SLICE_MS);
  const keeping = listener.onSoFar && setInterval(() => recorder.requestData(), SO_FAR_EVERY_MS);

  const timer = setInterval(
    () => listener.onSample(elapsed(), decibelsOf(analyser)),
    SAMPLE_EVERY_MS,
  );
  return {
    async stop() {
      const seconds = elapsed();
      clearInterval(timer);
      clearInterval(keeping);
      recorder.onstop = null;
      if (recorder.state !== 'inactive') recorder.stop();
      await stopped;
      release(audio, stream);
      const take = takeOf(parts, seconds);
      return { ...take, uri: URL.createObjectURL(take.blob) };
    },
  };
}

function release(audio: AudioContext, stream?: MediaStream): void {
  stream?.getTracks().forEach(track => track.stop());
  void audio.close();
}

export async function startRecording(listener: RecordingListener): Promise<RecordingStart> {
  // Made while the tap still counts, or Safari would keep it silent.
  const audio = new AudioContext();
  let stream: MediaStream | undefined;
  try {
    stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
    return record(stream, audio, listener);
  } catch (error) {
    release(audio, stream);
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

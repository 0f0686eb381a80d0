import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';

import { useMicrophoneHasSession } from './audio-session';
import { bytesAt, scratchPath, uriOf } from './local-files';
import { type RecordingListener, type RecordingStart, SAMPLE_EVERY_MS } from './sound-types';

const SPEECH = { AudioChannels: 1, AudioSamplingRate: 44_100, AudioEncodingBitRate: 128_000 };
const SILENCE_DB = -160;
const CHECK_EVERY_MS = 500;
const CHECKS_WITHOUT_SAMPLE = 3;

/** Where the microphone can be allowed. A page has no way to open a browser's settings. */
export const openSettings: (() => void) | undefined = () => Linking.openSettings();

/** A phone says no only when asked. Back from its settings, it is worth asking again. */
export function watchDenial(onChange: (isDenied: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', async state => {
    // iOS restarts an app whose permission changes.
    if (state !== 'active' || Platform.OS !== 'android') return;
    if (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO))
      onChange(false);
  });
  return () => subscription.remove();
}

export async function startRecording({
  onSample,
  onInterrupted,
}: RecordingListener): Promise<RecordingStart> {
  if (Platform.OS === 'android') {
    const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
    if (answer !== PermissionsAndroid.RESULTS.GRANTED) return 'denied';
  }
  const sound = createSound();
  const path = scratchPath('m4a');
  let seconds = 0;
  let emptyChecks = 0;
  let isStopped = false;
  sound.setSubscriptionDuration(SAMPLE_EVERY_MS / 1000);
  sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DB }) => {
    emptyChecks = 0;
    // A recorder that is just being stopped reports zero.
    seconds = Math.max(seconds, currentPosition / 1000);
    onSample(seconds, currentMetering);
  });
  useMicrophoneHasSession.setState(true);
  try {
    await sound.startRecorder(path, SPEECH, true);
  } catch (error) {
    useMicrophoneHasSession.setState(false);
    sound.removeRecordBackListener();
    // On iOS the recorder asks by itself, and its refusal has no code.
    return /permission denied/i.test(String(error)) ? 'denied' : 'unavailable';
  }
  // On iOS a call, an alarm or Siri leaves the app in front, and the samples simply end. They also
  // rest while a finger scrolls, and only a recorder that has lost the microphone refuses to pause.
  async function handleCheck(): Promise<void> {
    if (Platform.OS !== 'ios' || ++emptyChecks < CHECKS_WITHOUT_SAMPLE) return;
    emptyChecks = 0;
    await sound.pauseRecorder();
    // After a stop, this would record over the take.
    if (!isStopped) await sound.resumeRecorder();
  }
  const checking = setInterval(() => handleCheck().catch(onInterrupted), CHECK_EVERY_MS);
  // The lock screen and other apps take the microphone away.
  const leaving = AppState.addEventListener(
    'change',
    state => state === 'background' && onInterrupted(),
  );
  return {
    async stop() {
      isStopped = true;
      clearInterval(checking);
      leaving.remove();
      sound.removeRecordBackListener();
      const uri = uriOf(path);
      const bytes = await sound
        .stopRecorder()
        .then(
          () => bytesAt(uri),
          // Android refuses when nothing was heard yet, and only a second stop ends its timer.
          () => sound.stopRecorder().then(() => 0),
        )
        .finally(() => useMicrophoneHasSession.setState(false));
      return { kind: 'voice', name: 'voice.m4a', uri, bytes, seconds };
    },
  };
}

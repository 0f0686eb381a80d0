import { PHOTO_MAX_BYTES, VOICE_MAX_SECONDS } from '@palace/domain';
import { pick } from '@react-native-documents/picker';
import { display } from '@sayem314/react-native-keep-awake';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { video, voice } from '../server/test/recordings';
import { choosePhoto, launch, moveApp, press, sceneIsTold, sceneSays } from './support/phone';
import { hungIn } from './support/queue';
import { newOwner, server } from './support/server';
import { players, recorder } from './support/sound';

beforeAll(async () => {
  recorder.heard = await voice();
});

async function openForm() {
  const owner = await newOwner();
  await launch(owner, `/app/rooms/${owner.room.id}/add`);
  return owner;
}

async function save(owner) {
  await press('Save');
  await sceneIsTold({ type: 'show', space: { exhibits: [{}] } });
  return (await hungIn(owner))[0];
}

async function speakFor(seconds) {
  await press('Record a voice note');
  await screen.findByRole('button', { name: 'Stop recording' });
  await act(async () => recorder.reach(seconds));
}

const streamed = ({ props: { source } }) => fetch(source.uri, { headers: source.headers });

test('a filmed video hangs as a screen, and streams with the session once it is ready', async () => {
  const owner = await openForm();
  launchCamera.mockResolvedValueOnce({ assets: [await server.photo(await video())] });
  await press('Film a video');
  await screen.findByRole('button', { name: 'Choose another video' });
  const memory = await save(owner);
  expect(memory).toMatchObject({ mediaType: 'video', displayForm: 'screen', width: 128 });

  await sceneSays({ type: 'chosen', stop: { kind: 'exhibit', id: memory.id } });
  await press('Play the video');
  const reply = await streamed(players[0]);
  expect([reply.status, reply.headers.get('content-type')]).toEqual([200, 'video/mp4']);
  expect(players[0].props.source.uri).not.toContain(owner.token);

  await act(async () => players[0].props.onError());
  expect(screen.getByText(/safely kept, but cannot be played here/)).toBeOnTheScreen();
});

test('a video that is too long is named as such before it is sent', async () => {
  await openForm();
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ ...(await server.photo()), duration: 400 }],
  });
  await press('Choose a video');
  expect(await screen.findByText(/longer than 5 minutes/)).toBeOnTheScreen();
});

test('a voice note is recorded, played, sought in, and removed', async () => {
  const owner = await openForm();
  await choosePhoto();
  await speakFor(2);
  expect(screen.getByLabelText('Sound level')).toHaveAccessibilityValue({ now: 100 });
  await press('Stop recording');
  await screen.findByText('0:00 of 0:02');
  const { id, voiceSeconds } = await save(owner);
  expect(voiceSeconds).toBeCloseTo(2, 0);

  await sceneSays({ type: 'chosen', stop: { kind: 'exhibit', id } });
  await press('Listen to the voice note');
  const [player] = players;
  expect(player.props.paused).toBe(false);
  expect((await streamed(player)).status).toBe(200);
  await act(async () =>
    fireEvent(screen.getByLabelText('Place in the voice note'), 'slidingComplete', 1),
  );
  expect(player.seek).toHaveBeenCalledWith(1);
  expect(screen.getByText('0:01 of 0:02')).toBeOnTheScreen();
  // As a screen reader moves it.
  await act(async () =>
    fireEvent(screen.getByLabelText('Place in the voice note'), 'valueChange', 0.5),
  );
  expect(player.seek).toHaveBeenCalledWith(0.5);
  await act(async () => player.props.onAudioFocusChanged({ hasAudioFocus: false }));
  await press('Listen to the voice note');

  await press('Edit');
  await press('Remove the voice note');
  expect(player.props.paused).toBe(true);
  await press('Remove it');
  await press('Save');
  await waitFor(async () =>
    expect((await owner.api('GET', `/memories/${id}`)).voiceStatus).toBeNull(),
  );
});

test('a recording stops at the limit, and is kept', async () => {
  await openForm();
  await speakFor(VOICE_MAX_SECONDS - 0.4);
  expect(await screen.findByText(/The 10 minutes are up/)).toBeOnTheScreen();
  expect(screen.getByText('0:00 of 10:00')).toBeOnTheScreen();
});

test('a slip of the finger is not kept, also where the recorder refuses to stop', async () => {
  await openForm();
  await speakFor(0.2);
  recorder.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
  await press('Stop recording');
  await screen.findByText(/too short to keep/);
});

test.each([
  ['the lock screen', async () => [await moveApp('background'), await moveApp('active')]],
  ['a call that leaves the app in front', () => (recorder.hasMicrophone = false)],
])('the screen stays on for a recording, and one that %s cuts short is kept', async (_, cut) => {
  const owner = await openForm();
  await choosePhoto();
  await speakFor(75);
  recorder.resumeRecorder.mockClear();
  // Samples that only rest are no interruption.
  await waitFor(() => expect(recorder.resumeRecorder).toHaveBeenCalled());
  expect(display.staysOn).toBe(true);
  await cut();
  expect(await screen.findByText(/The recording was interrupted/)).toBeOnTheScreen();
  expect(screen.getByText('0:00 of 1:15')).toBeOnTheScreen();
  await waitFor(() => expect(display.staysOn).toBe(false));
  expect((await save(owner)).voiceStatus).not.toBeNull();
});

test.each(['ios', 'android'])(
  'on %s, a denied microphone leaves no record button',
  async system => {
    await openForm();
    await screen.findByRole('button', { name: 'Record a voice note' });
    const replaced = jest.replaceProperty(Platform, 'OS', system);
    if (system === 'ios')
      recorder.startRecorder.mockRejectedValueOnce(new Error('Recording permission denied.'));
    else jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce('never_ask_again');
    await press('Record a voice note');
    replaced.restore();
    expect(await screen.findByText(/may not use the microphone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open the settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record a voice note' })).toBeNull();
  },
);

test('with photos denied, a file is chosen instead', async () => {
  const owner = await openForm();
  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });
  await press('Choose a photo');
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  await press('Choose from your files');
  expect(screen.getByText(/may not use your photos/)).toBeOnTheScreen();

  const { uri, fileSize } = await server.photo();
  pick.mockResolvedValueOnce([
    { uri: uri.replace('file:', 'content:'), name: 'a.jpg', type: 'image/jpeg' },
  ]);
  await press('Choose from your files');
  await screen.findByLabelText('The chosen photo');
  expect(await save(owner)).toMatchObject({ mediaBytes: fileSize });
});

test('only a photo that would be refused is shrunk, and never a file that is no picture', async () => {
  const owner = await openForm();
  await choosePhoto();
  expect(Image.compress).not.toHaveBeenCalled();
  await choosePhoto(Buffer.alloc(PHOTO_MAX_BYTES + 1));
  await press('Save');
  await screen.findByText(/too large/);
  expect(Image.compress).not.toHaveBeenCalled();

  const shrunk = await server.photo();
  Image.compress.mockResolvedValueOnce(shrunk.uri);
  await choosePhoto(Buffer.concat([shrunk.content], PHOTO_MAX_BYTES + 1));
  expect(Image.compress).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ maxWidth: 4096 }),
  );
  expect(await save(owner)).toMatchObject({ mediaBytes: shrunk.fileSize });
});

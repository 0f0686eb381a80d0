import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import sharp from 'sharp';

import { PART_BYTES } from '@/platform/files';
import { fileKeys } from '@/platform/locker';

import { quarters } from '../server/test/photos';
import { unpack } from '../server/test/unpacking';
import { pickedAs, temporaryFiles } from './support/disk';
import { launch, moveApp, press, sceneIsTold, sceneSays, type } from './support/phone';
import { allSent, goOffline } from './support/queue';
import { restart } from './support/restart';
import { newPerson, server } from './support/server';
import { bridge } from './support/web-view';

/** Noise does not compress, so it goes up in two parts. */
function largePhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 50 };
  return sharp({ create: { width: 1500, height: 1100, channels: 3, background: 'grey', noise } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

async function hang(slot, title, content) {
  await sceneSays({ type: 'chosen', stop: { kind: 'vacancy', slot } });
  launchImageLibrary.mockImplementationOnce(() => pickedAs(content));
  await press('Choose a photo');
  await screen.findByLabelText('The chosen photo');
  await type('Title', title);
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
}

/** The line drops under the second part, as when the app is put away. Gives each part's offset. */
function cutSecondPart() {
  const offsets = [];
  const send = global.fetch;
  jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    const offset = options?.headers?.['Upload-Offset'];
    if (offset && offsets.push(Number(offset)) === 2) throw new TypeError('Connection lost');
    return send(url, options);
  });
  return offsets;
}

test(`on ${Platform.OS}: sign in, create, hang, go offline, reconnect, invite and export`, async () => {
  await launch();
  await type('Server address', server.address);
  await type('E-mail address', 'anna@example.com');
  const { code } = await server.mailAfter(() => press('Send me a sign-in link'));
  await type('Six-digit code', code);
  await press('Sign in');
  await type('Palace name', 'Our Family');
  await press('Create palace');
  const { space: room } = await sceneIsTold({ type: 'show', space: { kind: 'room' } });

  const large = await largePhoto();
  const offsets = cutSecondPart();
  await hang(0, 'The farm', large);
  await waitFor(() => expect(offsets.length).toBeGreaterThan(1));
  await moveApp('background');
  await moveApp('active');
  await allSent();
  expect(offsets).toEqual([0, PART_BYTES, PART_BYTES]);
  global.fetch.mockRestore();
  const { space } = await sceneIsTold({ type: 'show', space: { exhibits: [{ slot: 0 }] } });
  await sceneSays({ type: 'need-pictures', pictures: [space.exhibits[0].picture], size: 'wall' });
  const { url } = await sceneIsTold({ type: 'picture', url: expect.stringMatching(/^data:/) });
  const { width, height } = await sharp(Buffer.from(url.split(',')[1], 'base64')).metadata();
  expect(width / height).toBeCloseTo(1500 / 1100, 1);

  const reconnect = goOffline();
  const small = await quarters().jpeg().toBuffer();
  await hang(1, 'Oma', small);
  await waitFor(async () => expect(await temporaryFiles()).toEqual([]));
  await restart();
  await screen.findByRole('button', { name: '1 waiting to upload' });
  reconnect();
  await allSent();
  await waitFor(async () => expect(await fileKeys()).toEqual([]));

  const ben = await newPerson();
  await press(`Visitors of ${room.title}`);
  await type('Their e-mail address', ben.email);
  await press('Send the invitation');
  await press('Share the link');
  const link = Share.open.mock.lastCall[0].url;
  await ben.api('POST', `/invites/${link.match(/[\w-]+$/)}/accept`);
  const seen = await ben.api('GET', `/rooms/${room.id}/memories`);
  expect(seen.map(({ title }) => title)).toEqual(['The farm', 'Oma']);

  await restart(undefined, '/app/export');
  await press('Prepare my export');
  await press('Download the zip file');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(2));
  const { files } = await unpack(await readFile(fileURLToPath(Share.open.mock.lastCall[0].url)));
  for (const original of [large, small])
    expect([...files.values()].filter(file => original.equals(file))).toHaveLength(1);

  const { password: token } = await Keychain.getGenericPassword();
  const toldToPage = JSON.stringify([bridge.commands, bridge.views.map(({ props }) => props)]);
  expect(toldToPage).not.toContain(token);
  expect(toldToPage).not.toContain(server.address);
}, 400_000);

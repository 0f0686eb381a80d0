import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { must, tusHeaders } from './client';
import { colourDistance, quarters } from './photos';
import { describeRecording, finishConversions, firstFrame } from './recordings';
import { newOwner, serverForFile } from './with-server';

/** An entry of `expected.json`, in the folder that PALACE_SAMPLES_DIR names. */
interface Sample {
  file: string;
  kind: 'photo' | 'video' | 'voice';
  accept: boolean;
  width: number | null;
  height: number | null;
  date: string | null;
  seconds: number | null;
  /** The mean of the top left quarter. */
  topLeftRgb: number[] | null;
}

const server = await serverForFile();

async function meanOfTopLeft(picture: Buffer) {
  const { data, info } = await sharp(picture, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [width, height] = [Math.floor(info.width / 2), Math.floor(info.height / 2)];
  const corner = sharp(data, { raw: info }).extract({ left: 0, top: 0, width, height });
  const { channels } = await sharp(await corner.png().toBuffer()).stats();
  return channels.map(channel => channel.mean);
}

async function expectPicture(picture: Buffer, sample: Sample) {
  const { width, height, exif, xmp, icc, iptc } = await sharp(picture).metadata();
  expect(Math.abs(height - (width * sample.height!) / sample.width!)).toBeLessThan(2);
  expect(exif ?? xmp ?? icc ?? iptc).toBeUndefined();
  if (sample.topLeftRgb)
    expect(colourDistance(await meanOfTopLeft(picture), sample.topLeftRgb)).toBeLessThan(4);
}

async function expectPlayable(file: Buffer, sample: Sample) {
  const { codecs, seconds, picture, text } = await describeRecording(file);
  expect(codecs.join()).toMatch(sample.kind === 'video' ? /^h264(,aac)?$/ : /^aac$/);
  expect(Math.abs(seconds - sample.seconds!)).toBeLessThan(0.3);
  expect(text).not.toMatch(/"[^"]*(?<!chroma_)location|ISO6709|bt2020|arib-std-b67/);
  if (!picture) return;
  expect(picture).toMatchObject({ width: sample.width, height: sample.height, pix_fmt: 'yuv420p' });
  await expectPicture(await firstFrame(file), sample);
}

async function expectOutcome(file: Buffer, sample: Sample) {
  const { owner, palace, room, bytes } = await newOwner(server);
  const isVoice = sample.kind === 'voice';
  let reply = await owner.intend(palace.id, file.length, sample.file, sample.kind);
  if (reply.status === 201) {
    const { uploadId, uploadUrl } = reply.body;
    must(await owner.send('PATCH', uploadUrl, file, tusHeaders()));
    reply = isVoice
      ? await owner.tryToHang(room, { voiceUploadId: uploadId })
      : await owner.post('/memories', { roomId: room.id, uploadId });
  }
  if (!sample.accept) {
    expect(reply.status).toBe(422);
    const { used, reserved } = await bytes();
    expect(used).toBe(0);
    // The photo that a refused voice note was for stays uploaded.
    expect(reserved).toBe(isVoice ? (await quarters().jpeg().toBuffer()).length : 0);
    return;
  }

  const memory = must(reply);
  await finishConversions(server);
  const copy = async (size: string) => {
    const route = isVoice ? 'voice' : 'media';
    const answer = await owner.get(`/memories/${memory.id}/${route}?size=${size}`);
    expect(answer.status).toBe(200);
    return answer.bytes;
  };
  expect((await copy('original')).equals(file)).toBe(true);
  if (sample.kind === 'photo') await expectPicture(await copy('full'), sample);
  else {
    const seconds = isVoice ? memory.voiceSeconds : memory.mediaSeconds;
    expect(Math.abs(seconds - sample.seconds!)).toBeLessThan(0.2);
    await expectPlayable(await copy('full'), sample);
  }
  if (isVoice) return;
  const { kind: mediaType, width, height, date: dateValue } = sample;
  expect(memory).toMatchObject({ mediaType, width, height, dateValue });
  for (const size of ['wall', 'near']) await expectPicture(await copy(size), sample);
}

test('a sample made here comes out right', async () => {
  await expectOutcome(await quarters().withMetadata({ orientation: 6 }).jpeg().toBuffer(), {
    file: 'Köln 1974-08-17 家族.JPG',
    kind: 'photo',
    accept: true,
    width: 80,
    height: 120,
    date: '1974-08-17',
    seconds: null,
    topLeftRgb: [40, 80, 200],
  });
});

const folder = process.env.PALACE_SAMPLES_DIR;
if (folder) {
  const samples: Sample[] = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));
  test.each(samples)('$file comes out right', async sample =>
    expectOutcome(await readFile(join(folder, sample.file)), sample),
  );
}

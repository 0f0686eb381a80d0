import sharp from 'sharp';
import { expect, test } from 'vitest';

import { must } from './client';
import { colourAt, colourDistance, QUARTERS, quarters } from './photos';
import {
  describeRecording,
  finishConversions,
  firstFrame,
  H264,
  pass,
  video,
  voice,
} from './recordings';
import { newOwner, outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();

const PAL = '-r 25 -s 720x576 -pix_fmt yuv420p -ar 48000 -ac 2';
const FIELDS = '-flags +ildct+ilme -top 1';
const AVI = '-c:v mjpeg -c:a pcm_u8 -f avi';
const WMV = '-r 15 -c:v wmv2 -c:a wmav2 -b:a 24k -f asf';
const MPG = '-r 25 -ar 44100 -c:v mpeg1video -f mpeg';
const VOB = `${PAL} -aspect 16:9 ${FIELDS} -c:v mpeg2video -c:a ac3 -f vob`;
const DV = `${PAL} -aspect 4:3 -c:v dvvideo -c:a pcm_s16le`;
const MTS = `-r 25 -s 144x108 -aspect 16:9 -pix_fmt yuv420p ${FIELDS} -c:v libx264 -ar 48000 -c:a ac3 -mpegts_m2ts_mode 1 -f mpegts`;

/** ffmpeg has no encoder for it, but any bytes make a frame of 20 ms. */
const amr = Buffer.from('#!AMR\n' + ('<' + 'U'.repeat(31)).repeat(100));

async function hang(file: Buffer, fileName = 'wrong.jpg') {
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room, { file, fileName });
  await finishConversions(server);
  const copy = async (size: string) =>
    (await owner.get(`/memories/${memory.id}/media?size=${size}`)).bytes;
  return { memory, copy };
}

test.each([
  ['AVI with Motion JPEG', AVI, [128, 96]],
  ['AVI with DivX', '-r 25 -c:v mpeg4 -vtag DX50 -bf 2 -ar 44100 -c:a mp3 -f avi', [128, 96]],
  ['AVI with DV', `${DV} -f avi`, [768, 576]],
  ['bare DV of NTSC', '-target ntsc-dv -aspect 4:3', [720, 540]],
  ['DV in a MOV', `${DV} -aspect 16:9 -f mov`, [1024, 576]],
  ['WMV', WMV, [128, 96]],
  ['MPEG-1', MPG, [128, 96]],
  ['bare MPEG-1 with no sound', '-an -r 25 -f mpeg1video', [128, 96]],
  ['a wide, interlaced VOB or MOD', VOB, [1024, 576]],
  ['AVCHD', MTS, [192, 108]],
  ['HDV or TOD', '-r 25 -aspect 16:9 -c:v mpeg2video -ar 48000 -c:a mp2 -f mpegts', [171, 96]],
  ['FLV', '-ar 22050 -f flv', [128, 96]],
  ['odd sides and no sound', '-an -s 127x95 -c:v libvpx -f webm', [127, 95]],
] as const)('%s plays everywhere, in its true shape', async (_, options, [width, height]) => {
  const { memory, copy } = await hang(await video(options, 1));
  expect(memory).toMatchObject({ mediaType: 'video', width, height, dateValue: null });
  expect(memory.mediaSeconds).toBeCloseTo(1, 0);
  const playable = await copy('full');
  const { codecs, picture, seconds } = await describeRecording(playable);
  expect(codecs).toEqual(options.includes('-an') ? ['h264'] : ['h264', 'aac']);
  expect(picture).toMatchObject({ width: width - (width % 2), height: height - (height % 2) });
  expect(seconds).toBeCloseTo(1, 0);
  for (const still of [await copy('wall'), await firstFrame(playable)])
    expect(colourDistance(await colourAt(still, 0.25, 0.25), QUARTERS.red)).toBeLessThan(20);
});

test('DV in an old MOV that does not state its shape is still wide', async () => {
  const file = await video(`${DV} -aspect 16:9 -f mov`, 1);
  file.write('free', file.lastIndexOf('pasp'));
  file.writeUInt16BE(720, file.lastIndexOf('tkhd') + 80);
  expect((await hang(file)).memory).toMatchObject({ width: 1024, height: 576 });
});

test('an interlaced picture has no comb', async () => {
  const combed = "-vf format=yuv420p,geq=lum='if(mod(Y,2),200,50)':cb=128:cr=128,setfield=tff";
  const { copy } = await hang(await video(`${combed} -r 25 ${FIELDS} -ar 48000 -f vob`, 1));
  for (const still of [await copy('wall'), await firstFrame(await copy('full'))])
    expect((await sharp(still).stats()).channels[0].stdev).toBeLessThan(20);
});

test('two MPEG files that were joined last as long as both', async () => {
  const part = await video(MPG, 12);
  expect((await hang(Buffer.concat([part, part]))).memory.mediaSeconds).toBeCloseTo(24, 0);
});

async function cameraAvi() {
  const file = await video(AVI);
  const padding = file.indexOf('JUNK');
  file.write('IDIT', padding);
  file.write('SAT AUG 14 23:30:00 2004\n\0', padding + 8);
  // The date takes the start of the padding, and the rest stays padding.
  const rest = file.readUInt32LE(padding + 4) - 34;
  file.writeUInt32LE(26, padding + 4);
  file.write('JUNK', padding + 34);
  file.writeUInt32LE(rest, padding + 38);
  return file;
}

async function camcorderAvchd() {
  const file = await video(MTS);
  const data = '17ee8c60f84d11d98cd60800200c9a664d44504d 02 1802200912 1931233000';
  // It takes the place of the encoder's own note.
  file.write(data.replaceAll(' ', ''), file.indexOf('x264 - core') - 16, 'hex');
  return file;
}

test.each([
  ['a camera’s AVI', cameraAvi, '2004-08-14'],
  ['DV', () => video(`${DV} -metadata creation_time=1998-07-04T12:00:00Z -f dv`, 1), '1998-07-04'],
  ['AVCHD', camcorderAvchd, '2009-12-31'],
  ['an MP4 of 1904', () => video(`${H264} -metadata creation_time=1904-01-01T00:00:09Z`), null],
  ['an MP4 of 1970', () => video(`${H264} -metadata creation_time=1970-01-01T00:02:09Z`), null],
])('%s has the day of the camera’s clock, if that was set', async (_, make, date) => {
  expect((await hang(await make())).memory.dateValue).toBe(date);
});

test.each([
  ['WMA', () => voice('-c:a wmav2 -b:a 24k -f asf')],
  ['AMR', async () => amr],
  ['AMR in a 3GP', () => pass(amr, 'ffmpeg -i {in} -c copy -f 3gp {out}')],
  ['AIFF', () => voice('-f aiff')],
  [
    'an MP3 that opens quietly and states no length',
    () => voice('-af aeval=random(0)*gt(t\\,0.5) -ar 44100 -q:a 0 -write_xing 0 -f mp3'),
  ],
  ['CAF', () => voice('-f caf')],
  ['a dictaphone’s ADPCM WAV', () => voice('-c:a adpcm_ima_wav -f wav')],
  ['a WAV that states no size', () => pass(amr, 'ffmpeg -i {in} -f wav -')],
])('a voice note in %s plays everywhere', async (_, make) => {
  const { owner, palace, room } = await newOwner(server);
  const voiceUploadId = await owner.upload(palace.id, await make(), 'note', 'voice');
  const { id, voiceSeconds } = await owner.hang(room, { voiceUploadId });
  expect(voiceSeconds).toBeCloseTo(2, 0);
  await finishConversions(server);
  const { codecs, seconds } = await describeRecording(
    (
      await owner.get(`/memories/${id}/voice`)
    ).bytes,
  );
  expect([codecs, Math.round(seconds)]).toEqual([['aac'], 2]);
});

test.each([
  ['AVI', AVI],
  ['WMV', WMV],
  ['MPEG-1', MPG],
  ['VOB', '-r 25 -ar 48000 -f vob'],
  ['AVCHD', MTS],
  ['a transport stream', `${H264} -f mpegts`],
  ['a browser’s WebM', '-c:v libvpx -live 1 -f webm'],
  ...['wav', 'aiff', 'ogg', 'flac', 'mp3'].map(format => [format, `-map 1 -f ${format}`]),
])('a cut-off file is noticed in %s', async (_, options) => {
  const { owner, palace, room } = await newOwner(server);
  const file = await video(options, 6);
  const cut = file.subarray(0, Math.floor(file.length * 0.7) - 101);
  const voiceUploadId = await owner.upload(palace.id, cut, 'note', 'voice');
  expect(outcome(await owner.tryToHang(room, { voiceUploadId }))).toBe('422 file_damaged');
});

test.each([
  ['an AVI of 301 seconds', () => video(`-an -r 1 ${AVI}`, 301, quarters(16, 16)), 'file_too_long'],
  ['an AVI with nothing in it', async () => Buffer.from('RIFF\x04\0\0\0AVI '), 'file_damaged'],
  ['a WMA', () => voice('-c:a wmav2 -b:a 24k -f asf'), 'file_unsupported'],
  [
    'a list of files',
    async () => Buffer.from('ffconcat version 1.0\nfile a.avi'),
    'file_unsupported',
  ],
  ['a WMV’s reference', async () => Buffer.from('[Reference]\nRef1=a.wmv'), 'file_unsupported'],
])('refuses %s as a video, and gives its bytes back', async (_, make, code) => {
  const { owner, room, bytes } = await newOwner(server);
  expect(outcome(await owner.tryToHang(room, { file: await make() }))).toBe(`422 ${code}`);
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
});

test('without ffmpeg, an old format is refused for that reason', async () => {
  const own = await serverForTest();
  own.config.ffmpegPath += '-absent';
  const { owner, room } = await newOwner(own);
  const reply = await owner.tryToHang(room, { file: await video(AVI) });
  expect(() => must(reply)).toThrow(/file_unsupported.*needs ffmpeg/);
});

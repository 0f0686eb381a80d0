import { parentPort, workerData } from 'node:worker_threads';

import * as media from 'mediabunny';

// It would warn on the terminal of each old codec, which ffmpeg decodes all the same.
media.Logging.level = media.LogLevel.Silent;

/** Each with ffmpeg's name for it. No playlists, since they lead to other files. */
const DEMUXERS = new Map(
  /** @type {[media.InputFormat, string][]} */ ([
    [media.MP4, 'mov'],
    [media.QTFF, 'mov'],
    [media.WEBM, 'matroska'],
    [media.MATROSKA, 'matroska'],
    [media.WAVE, 'wav'],
    [media.OGG, 'ogg'],
    [media.FLAC, 'flac'],
    [media.MP3, 'mp3'],
    [media.ADTS, 'aac'],
  ]),
);

/** Those that tell the day where it was recorded come first. */
const DATE_TAGS = ['com.apple.quicktime.creationdate', '©day', 'DATE_RECORDED', 'DATE', 'ICRD'];

/** @param {media.InputVideoTrack} track */
async function describePicture(track) {
  const { transfer } = await track.getColorSpace();
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    transfer: transfer ?? undefined,
  };
}

/**
 * DV, H.263 and MPEG-2 state their pixels' shape themselves, and old containers do not repeat it.
 * @param {media.InputVideoTrack} track
 */
const isShapeInCodec = async track =>
  !(await track.getCodec()) &&
  (await track.getDisplayWidth()) === (await track.getCodedWidth()) &&
  (await track.getDisplayHeight()) === (await track.getCodedHeight());

/**
 * @param {media.Input} input
 * @returns {Promise<import('./recordings').Probe>}
 */
async function probe(input) {
  const format = await input.getFormat();
  const [[video], [audio]] = [await input.getVideoTracks(), await input.getAudioTracks()];
  const tracks = [video, audio].filter(Boolean);
  const { raw = {} } = await input.getMetadataTags();
  // Browsers state no length, so it is taken from the last packet.
  const end = await input.computeDuration(tracks);
  const demuxer = DEMUXERS.get(format) ?? '';
  const statedEnd = ['matroska', 'flac', 'mp3'].includes(demuxer)
    ? await input.getDurationFromMetadata(tracks)
    : null;
  return {
    demuxer,
    contentType: format.mimeType,
    seconds: end - Math.max(0, await input.getFirstTimestamp(tracks)),
    missingSeconds: (statedEnd ?? end) - end,
    picture: video && (await describePicture(video)),
    isShapeInCodec: !!video && (await isShapeInCodec(video)),
    hasSound: !!audio,
    writtenDates: DATE_TAGS.map(tag => raw[tag]).filter(date => typeof date === 'string'),
  };
}

const source = new media.UrlSource(workerData.url, {
  requestInit: { headers: { authorization: workerData.authorization } },
  getRetryDelay: () => null,
  maxCacheSize: 8 * 1024 * 1024,
});
const input = new media.Input({ source, formats: [...DEMUXERS.keys()] });
parentPort?.postMessage((await input.canRead()) ? await probe(input) : null);

import type { Recording } from '../infra/tables';
import { within } from './shape';

type Picture = NonNullable<Recording['picture']>;

const VIDEO_SIDE_PX = 1920;
const HDR_TRANSFERS: Record<string, string | undefined> = { hlg: 'arib-std-b67', pq: 'smpte2084' };
const TURNS: Record<number, string[]> = {
  0: [],
  90: ['transpose=clock'],
  180: ['hflip', 'vflip'],
  270: ['transpose=cclock'],
};

const words = (options: string): string[] => options.split(' ');

/** ffmpeg has turned the picture upright before these. H.264 needs even sides. */
function scaling(picture: Picture): string[] {
  const { width, height } = within(picture, VIDEO_SIDE_PX);
  const even = (side: number): number => Math.max(2, side - (side % 2));
  return [
    'yadif=deint=interlaced',
    `scale=${even(width)}:${even(height)}:out_range=tv`,
    'setsar=1',
  ];
}

/** HDR's white is 203 nits. Up to about there it is kept as it is, and brighter light is rolled off. */
function toneMapping({ transfer = '' }: Picture): string[] {
  if (!HDR_TRANSFERS[transfer]) return [];
  return [
    `zscale=tin=${HDR_TRANSFERS[transfer]}:pin=bt2020:min=bt2020nc:t=linear:npl=203`,
    'format=gbrpf32le',
    'zscale=p=bt709',
    'tonemap=mobius:param=0.5:desat=0:peak=5',
    'zscale=t=bt709:m=bt709:r=tv',
    'format=yuv420p',
    'sidedata=delete',
  ];
}

/** The most typical of the first frames, as a PNG. */
export function posterRecipe(picture: Picture): string[] {
  const filters = [...scaling(picture), 'thumbnail=10', ...toneMapping(picture), 'format=rgb24'];
  return words(`-map 0:V:0 -vf ${filters} -frames:v 1 -c:v png -f image2pipe`);
}

/**
 * H.264 and AAC, in the fragmented MP4 that a pipe can take. All is encoded anew, so nothing that a
 * camera wrote, a position least of all, gets through. Without B-frames, picture and sound start together.
 */
export function playableRecipe({ picture }: Recording, rotation: number): string[] {
  const filters = picture && [...scaling(picture), ...toneMapping(picture), ...TURNS[rotation]];
  const tracks = filters
    ? `-map 0:V:0 -map 0:a:0? -vf ${filters} -fpsmax 60 -pix_fmt yuv420p -c:v libx264 -preset veryfast -crf 22 -maxrate 8M -bufsize 16M -bf 0 -g 60`
    : '-map 0:a:0';
  return [
    tracks,
    '-af aresample=48000:async=1:first_pts=0 -ac 2 -c:a aac -b:a 128k',
    '-map_metadata -1 -map_chapters -1 -abort_on empty_output -max_muxing_queue_size 20000',
    '-movflags empty_moov+default_base_moof -frag_duration 2000000 -f mp4',
  ].flatMap(words);
}

import type { StreamTargetChunk } from 'mediabunny';

import type { OpenFile } from './files';
import type { Staging } from './staging';

/** The writer goes back only to fill in a length near the start, so just this much is held back. */
const HEAD_BYTES = 4096;

/** A fragmented MP4 has no index, so a player would fetch it all to seek. This adds one, and gives the length in seconds. */
export async function addIndex(fragmented: OpenFile, result: Staging): Promise<number> {
  // Loaded only here, since it would slow every start.
  const { Conversion, CustomSource, Input, MP4, Mp4OutputFormat, Output, StreamTarget } =
    await import('mediabunny');
  const head = Buffer.alloc(HEAD_BYTES);
  let length = 0;
  const tail = new TransformStream<StreamTargetChunk, Uint8Array>({
    transform({ position, data }, controller) {
      const inHead = Math.max(0, HEAD_BYTES - position);
      if (inHead) head.set(data.subarray(0, inHead), position);
      if (data.length > inHead) {
        if (position + inHead !== Math.max(length, HEAD_BYTES))
          throw new Error('The MP4 was written out of order');
        controller.enqueue(data.subarray(inHead));
      }
      length = Math.max(length, position + data.length);
    },
  });

  const source = new CustomSource({
    getSize: () => fragmented.bytes,
    read: (start, end) => fragmented.read({ start, end }),
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4] });
  try {
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat({ fastStart: false }),
        target: new StreamTarget(tail.writable),
      }),
      copy: { mode: 'forced' },
      tags: {},
    });
    if (conversion.discardedTracks.length) throw new Error('A track could not be copied');
    await Promise.all([conversion.execute(), result.write(tail.readable, HEAD_BYTES)]);
    await result.write([head.subarray(0, length)], 0);
    return await input.computeDuration();
  } finally {
    input.dispose();
  }
}

import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Arrival } from '../src/protocol';
import { SUBJECTS } from './baker/subjects';
import type { StudioHost } from './studio/host';
import { openStudio } from './studio/open';
import { sampleSpace } from './studio/samples';

declare const studio: StudioHost;

const USAGE = `npm run shots -- [--photos DIR] [--out DIR] SPACE SHOT...
SPACE  ${SUBJECTS.join(', ')}
SHOT   words joined by +, such as slot=3+upright+walking
  where    entrance, slot=N, door=N, exit, or at=X,Z,YAW[,RISE]
  size     wide (1200 × 750), upright (390 × 844), or size=WxH
  content  fill=N memories (40), doors=N (3), dressing=N (0)
  walking  the walking frame, not the resting one
  cost     no picture: processor time and triangles for a walking frame, from there`;
const COST_FRAMES = 40;

const { values, positionals } = parseArgs({
  options: { photos: { type: 'string' }, out: { type: 'string', default: 'out/shots' } },
  allowPositionals: true,
});
const [subject, ...shots] = positionals;
if (!SUBJECTS.includes(subject) || !shots.length) {
  console.error(USAGE);
  process.exit(1);
}

function arrivalOf(words: Record<string, string>): Arrival {
  if (words.slot) return { at: 'stop', stop: { kind: 'exhibit', id: `memory ${words.slot}` } };
  if (words.door || 'exit' in words)
    return { at: 'stop', stop: { kind: 'door', id: words.door ? `door ${words.door}` : 'exit' } };
  if (!words.at) return { at: 'entrance' };
  const [x, z, yaw, rise = 0.1] = words.at.split(',').map(Number);
  return { at: 'pose', pose: { x, z, yaw, rise, zoom: 0 } };
}

mkdirSync(values.out, { recursive: true });
const { browser, page, shapes, close } = await openStudio(values.photos);
const system = await browser.newBrowserCDPSession();
const processorMs = async (): Promise<number> =>
  (await system.send('SystemInfo.getProcessInfo')).processInfo.reduce(
    (sum, { cpuTime }) => sum + cpuTime * 1000,
    0,
  );
try {
  for (const shot of shots) {
    const words: Record<string, string> = Object.fromEntries(
      shot.split('+').map(word => word.split('=')),
    );
    const [width, height] =
      words.size?.split('x').map(Number) ??
      ('upright' in words || 'cost' in words ? [390, 844] : [1200, 750]);
    await page.evaluate(() => studio.usher.send({ type: 'settings', settings: { active: false } }));
    await page.setViewportSize({ width, height });
    const space = sampleSpace(subject, {
      fill: Number(words.fill ?? 40),
      doors: Number(words.doors ?? 3),
      dressing: Number(words.dressing ?? 0),
      shapes,
    });
    await page.evaluate(
      command => {
        const settled = studio.sendAndAwait(command, 'settled');
        setTimeout(() => studio.usher.send({ type: 'settings', settings: { active: true } }), 300);
        return settled;
      },
      { type: 'show' as const, space, arrival: arrivalOf(words) },
    );
    if ('cost' in words) {
      await page.evaluate(() => studio.freezeWalking());
      await page.waitForTimeout(1000);
      const before = await processorMs();
      const triangles = await page.evaluate(frames => studio.walk(frames), COST_FRAMES);
      console.log(
        `${shot}: ${(((await processorMs()) - before) / COST_FRAMES).toFixed(
          1,
        )} processor ms, ${triangles} triangles`,
      );
      continue;
    }
    if ('walking' in words) await page.evaluate(() => studio.freezeWalking());
    const path = join(values.out, `${subject.replace('/', '-')}-${shot}.png`);
    await page.screenshot({ path, animations: 'disabled', timeout: 0 });
    console.log(path);
  }
} finally {
  await close();
}

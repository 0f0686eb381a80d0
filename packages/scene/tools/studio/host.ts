// The least host that a scene can have. The `shots` tool drives it from outside.
import type { SceneCommand, SceneEvent } from '../../src/protocol';
import { Usher } from '../../src/visit/usher';

const listeners = new Set<(event: SceneEvent) => void>();
const usher = new Usher(document.body, event => {
  if (event.type === 'need-pictures') {
    for (const picture of event.pictures)
      usher.send({
        type: 'picture',
        picture,
        size: event.size,
        url: `/pictures/${event.size}/${picture}`,
      });
  }
  listeners.forEach(listener => listener(event));
});

const studio = {
  sendAndAwait: (command: SceneCommand, type: SceneEvent['type']): Promise<void> =>
    new Promise((resolve, reject) => {
      const listener = (event: SceneEvent) => {
        if (event.type !== type && event.type !== 'failed') return;
        listeners.delete(listener);
        if (event.type === 'failed') reject(new Error('The scene failed'));
        else resolve();
      };
      listeners.add(listener);
      usher.send(command);
    }),

  /** Leaves the walking frame on screen. */
  freezeWalking(): void {
    usher.send({ type: 'settings', settings: { active: false } });
    usher.stay?.drawWalking(1);
  },

  /** Draws the frames of a short walk straight ahead, and gives their mean count of triangles. */
  walk(frames: number): number {
    const { stay } = usher;
    const { renderer } = usher.screen;
    const gl = renderer.getContext();
    let triangles = 0;
    for (let frame = 0; stay && frame < frames; frame++) {
      stay.walker.advance(1.6 / frames, { ahead: 1, right: 0, turn: 0 });
      stay.drawWalking(1);
      gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(4));
      triangles += renderer.info.render.triangles / frames;
    }
    return Math.round(triangles);
  },
  usher,
};
export type StudioHost = typeof studio;
Object.assign(window, { studio });

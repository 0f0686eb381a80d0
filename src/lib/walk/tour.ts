import type { Exhibit, SceneCommand, Stop } from '@palace/scene/protocol';

export const DWELL_MS = 6000;
export const AFTER_VOICE_MS = 2000;

/** Walks once past every exhibit, from the one that is faced, and lingers at each. */
export class Tour {
  private readonly ahead: string[];
  private timer?: ReturnType<typeof setTimeout>;
  private isOver = false;

  constructor(
    exhibits: readonly Exhibit[],
    facing: Stop | null,
    private readonly send: (command: SceneCommand) => void,
    private readonly onEnd: () => void,
  ) {
    const ids = exhibits.map(({ id }) => id);
    // The faced one has been seen, so the tour moves off at once and ends there.
    const next = facing?.kind === 'exhibit' ? ids.indexOf(facing.id) + 1 : 0;
    this.ahead = [...ids.slice(next), ...ids.slice(0, next)];
    this.moveOn();
  }

  /** Called on arriving, and again as a voice goes on, so a voice that stalls never holds it up. */
  linger(ms = DWELL_MS): void {
    clearTimeout(this.timer);
    if (!this.isOver) this.timer = setTimeout(() => this.moveOn(), ms);
  }

  stop(): void {
    this.isOver = true;
    clearTimeout(this.timer);
  }

  private moveOn(): void {
    const id = this.ahead.shift();
    if (id) this.send({ type: 'go-to', stop: { kind: 'exhibit', id } });
    else this.onEnd();
  }
}

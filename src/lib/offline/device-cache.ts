import { cacheStore } from '@/platform/cache-store';
import type { Usage } from '@/platform/cache-types';

const CACHE_MAX_BYTES = 250e6;
/** Making room reads every record of use, so it frees this share at once. */
const FREED_SHARE = 0.1;

export const PICTURES = 'picture/';

const isText = ({ key }: Usage): number => Number(!key.startsWith(PICTURES));

/** A device that is full or forbids storage has no cache, and the app goes on without. */
const optional = <Result>(use: Promise<Result>): Promise<Result | undefined> =>
  use.catch(() => undefined);

/** What one user has seen, within a number of bytes. Pictures go first, the least recently used. */
export class DeviceCache {
  private owner?: Promise<string | null>;
  private resolveFirstOwner?: (userId: string | null) => void;
  private handedOver: Promise<unknown> = Promise.resolve();
  private written: Promise<unknown> = Promise.resolve();
  /** How much can be written before the store is measured again. */
  private spareBytes = 0;

  constructor(private readonly maxBytes: number) {}

  async handTo(userId: string | null): Promise<void> {
    this.resolveFirstOwner?.(userId);
    this.owner = Promise.resolve(userId);
    this.handedOver = optional(cacheStore.handTo(userId));
    await this.handedOver;
  }

  readText(key: string): Promise<string | undefined> {
    return optional(this.handedOver.then(() => cacheStore.readText(key)));
  }

  async readPicture(key: string): Promise<string | undefined> {
    const url = await optional(this.handedOver.then(() => cacheStore.readPicture(key)));
    if (url) void optional(cacheStore.touch(key, Date.now()));
    return url;
  }

  async write(key: string, content: string | Blob): Promise<void> {
    const owner = (this.owner ??= this.firstOwner());
    const bytes = typeof content === 'string' ? content.length * 2 : content.size;
    await this.afterWrites(async () => {
      const userId = await owner;
      if (!userId || bytes > this.maxBytes * FREED_SHARE) return;
      if (bytes > this.spareBytes) await this.makeRoom();
      this.spareBytes -= bytes;
      await cacheStore.write(userId, { key, bytes, usedAt: Date.now() }, content);
    });
  }

  async keys(prefix: string): Promise<string[]> {
    return (await this.afterWrites(() => cacheStore.keys(prefix))) ?? [];
  }

  async remove(keys: string[]): Promise<void> {
    await this.afterWrites(() => cacheStore.remove(keys));
  }

  private afterWrites<Result>(use: () => Promise<Result>): Promise<Result | undefined> {
    const turn = optional(this.written.then(use));
    this.written = turn;
    return turn;
  }

  /** On a first visit, replies may come before the one that says who is asking. */
  private async firstOwner(): Promise<string | null> {
    const named = new Promise<string | null>(resolve => (this.resolveFirstOwner = resolve));
    return (await optional(cacheStore.owner())) ?? named;
  }

  private async makeRoom(): Promise<void> {
    const usages = await cacheStore.usages();
    usages.sort((a, b) => isText(a) - isText(b) || a.usedAt - b.usedAt);
    const freedBytes = this.maxBytes * FREED_SHARE;
    let bytes = usages.reduce((sum, usage) => sum + usage.bytes, 0);
    let count = 0;
    while (bytes > this.maxBytes - freedBytes) bytes -= usages[count++].bytes;
    if (count) await cacheStore.remove(usages.slice(0, count).map(({ key }) => key));
    this.spareBytes = freedBytes;
  }
}

export const deviceCache = new DeviceCache(CACHE_MAX_BYTES);

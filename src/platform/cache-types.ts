export interface Usage {
  key: string;
  bytes: number;
  usedAt: number;
}

/** Texts and pictures by key. All of them belong to one user. */
export interface CacheStore {
  owner(): Promise<string | null>;
  /** Empties the store, unless it is this user's already. */
  handTo(userId: string | null): Promise<void>;
  readText(key: string): Promise<string | undefined>;
  /** As a local URL. */
  readPicture(key: string): Promise<string | undefined>;
  /** Does nothing once the store has gone to someone else, perhaps in another tab. */
  write(userId: string, usage: Usage, content: string | Blob): Promise<void>;
  touch(key: string, usedAt: number): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  usages(): Promise<Usage[]>;
  remove(keys: string[]): Promise<void>;
}

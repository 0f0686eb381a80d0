export interface Download {
  url: string;
  headers: Record<string, string> | null;
  /** The file's name and size, as the server announced them. */
  name: string;
  bytes: number;
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** `started`: the browser has taken it over. `offered`: it is whole, and the share sheet was shown. */
export type DownloadOutcome =
  | 'started'
  | 'offered'
  | 'stopped'
  | 'no_room'
  | 'broken'
  | { status: number };

export const EXPORT_VALID_DAYS = 7;

export interface ExportJob {
  id: string;
  userId: string;
  status: 'queued' | 'ready' | 'failed';
  /** The API's path to the zip, once it is ready. */
  archivePath: string | null;
  /** Opens the app's Export screen, after signing in. */
  link: string;
  expiresAt: string;
  /** These three are as the job found them. The zip holds the palace as it is when downloaded. */
  bytes: number;
  memoryCount: number;
  damagedCount: number;
}

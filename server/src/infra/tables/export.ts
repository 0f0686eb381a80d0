import type { ExportJob } from '@palace/domain';

export interface ExportJobRow extends Omit<ExportJob, 'archivePath' | 'link' | 'expiresAt'> {
  /** The files that failed their check, as a JSON list. */
  damagedIds: string;
  expiresAt: number;
}

export interface ExportTables {
  exportJobs: ExportJobRow;
}

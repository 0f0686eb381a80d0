import type { Download, DownloadOutcome } from './download-types';

/** The browser writes it straight to disk with the session's cookie, and shows its own progress. */
export async function downloadZip({ url, name }: Download): Promise<DownloadOutcome> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  return 'started';
}

export async function forgetDownload(): Promise<void> {}

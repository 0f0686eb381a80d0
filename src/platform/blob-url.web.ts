/** Long enough for whoever was handed the URL last to have read it. */
const GRACE_MS = 30_000;

export async function urlOfBlob(blob: Blob): Promise<string> {
  return URL.createObjectURL(blob);
}

export function releaseUrl(url: string): void {
  setTimeout(() => URL.revokeObjectURL(url), GRACE_MS);
}

export const HAS_SHARE_SHEET: boolean = 'share' in navigator;

export async function shareLink(url: string, message: string): Promise<void> {
  if (!HAS_SHARE_SHEET) return navigator.clipboard.writeText(url);
  await navigator.share({ url, text: message }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

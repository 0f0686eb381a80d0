import Share from 'react-native-share';

/** Where there is no share sheet, the link is copied. */
export const HAS_SHARE_SHEET: boolean = true;

/** Closing the sheet without choosing is no failure. */
export async function shareLink(url: string, message: string): Promise<void> {
  await Share.open({ url, message, failOnCancel: false });
}

import { create } from 'zustand';

import { showPath } from '@/platform/links';

/** The path that the app was last asked to open. It waits here while its reader signs in. */
export const useLink = create<{ path?: string }>(() => ({}));

export function replaceLink(path: string): void {
  showPath(path);
  useLink.setState({ path });
}

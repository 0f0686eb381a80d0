import { create } from 'zustand';

import { HOME_PATH, pathOfLink, serverOfLink } from '@/lib/links';
import { showPath } from '@/platform/links';
import { ASKS_FOR_ADDRESS, serverAddress } from '@/platform/server';

/** The path that the app was last asked to open. It waits here while its reader signs in. */
export const useLink = create<{ path?: string }>(() => ({}));

export function replaceLink(path: string): void {
  showPath(path);
  useLink.setState({ path });
}

export interface OtherServerLink {
  origin: string;
  path: string;
}

/** A link that waits for its reader's word, and the server that they last agreed to. */
export const useOtherServer = create<{ waiting?: OtherServerLink; agreed?: string }>(() => ({}));

/** Anyone can send a phone a link, so one from another server changes nothing by itself. */
export async function followLink(url: string | null): Promise<void> {
  const path = url ? pathOfLink(url) : HOME_PATH;
  if (!url || !ASKS_FOR_ADDRESS) return useLink.setState({ path });

  const origin = serverOfLink(url);
  const isOurs = origin === (await serverAddress().catch(() => ''));
  useOtherServer.setState({ waiting: origin && !isOurs ? { origin, path } : undefined });
  if (isOurs) useLink.setState({ path });
  else if (!useLink.getState().path) useLink.setState({ path: HOME_PATH });
}

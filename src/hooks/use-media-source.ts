import { useEffect, useMemo, useState } from 'react';

import { connection } from '@/platform/server';
import type { MediaSource } from '@/platform/sound-types';

/** What a player needs to stream from the server as the person who is signed in. */
export function useMediaSource(path: string): MediaSource | undefined {
  const [server, setServer] = useState<Awaited<ReturnType<typeof connection>>>();
  useEffect(() => {
    void connection().then(setServer);
  }, []);
  return useMemo(
    () => server && { uri: server.address + path, headers: server.headers ?? undefined },
    [server, path],
  );
}

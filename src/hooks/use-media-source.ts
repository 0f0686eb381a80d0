import { useEffect, useMemo, useState } from 'react';

import type { PickedFile } from '@/platform/files';
import { closeFile, openFile } from '@/platform/locker';
import { connection } from '@/platform/server';
import type { MediaSource } from '@/platform/sound-types';

import { useQueue } from './use-queue';

const OF_A_MEMORY = /^\/memories\/([^/]+)\/(media|voice)/;

/**
 * What a player needs to stream from the server as the person who is signed in. A recording that
 * has yet to go up is played from the device.
 */
export function useMediaSource(path: string): MediaSource | undefined {
  const [server, setServer] = useState<Awaited<ReturnType<typeof connection>>>();
  useEffect(() => {
    void connection().then(setServer);
  }, []);

  const [, memoryId, part] = OF_A_MEMORY.exec(path) ?? [];
  const key = useQueue(({ jobs }) => jobs[memoryId]?.[part === 'voice' ? 'voice' : 'file']?.key);
  const [local, setLocal] = useState<{ key: string; file?: PickedFile }>();
  useEffect(() => {
    if (!key) return undefined;
    const opening = openFile({ key, kind: 'video', name: '', bytes: 0 });
    void opening.then(file => setLocal({ key, file }));
    return () => {
      void opening.then(file => file && closeFile(file));
    };
  }, [key]);

  return useMemo(() => {
    if (key) return local?.key === key ? local.file && { uri: local.file.uri } : undefined;
    return server && { uri: server.address + path, headers: server.headers ?? undefined };
  }, [server, path, key, local]);
}

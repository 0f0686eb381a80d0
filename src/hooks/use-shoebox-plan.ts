import { ALL_SLOTS, type StorageLeft } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { roomMemoriesQuery } from '@/lib/api/queries';
import { requestJson, route } from '@/lib/api/request';
import type { RoomSite } from '@/lib/palace/sites';
import { withWaiting } from '@/lib/queue/overlay';
import { bytesLeft } from '@/lib/queue/refusals';
import { bytesOf } from '@/lib/queue/store';
import type { Capacity } from '@/lib/shoebox/plan';
import { type Survey, surveyFiles, type SurveyStep } from '@/lib/shoebox/survey';
import type { PickedFile } from '@/platform/files';

import { useJobs } from './use-queue';
import { useUser } from './use-user';

/** More often, drawing the count would take longer than reading the files. */
const SHOW_STEP_EVERY_MS = 100;

interface Surveying {
  step?: SurveyStep;
  survey?: Survey;
  error?: unknown;
}

/** It starts again whenever `files` is another list. */
export function useSurvey(files: PickedFile[], palaceId: string): Surveying {
  const [state, setState] = useState<Surveying & { of?: PickedFile[] }>({});
  useEffect(() => {
    let isWanted = true;
    let shownAt = 0;
    function show(news: Surveying): void {
      if (isWanted) setState({ ...news, of: files });
    }
    function handleStep(step: SurveyStep): void {
      if (!isWanted) throw new Error('These files are no longer wanted');
      if (Date.now() - shownAt < SHOW_STEP_EVERY_MS) return;
      shownAt = Date.now();
      show({ step });
    }
    surveyFiles(files, palaceId, handleStep).then(
      survey => show({ survey }),
      error => show({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [files, palaceId]);
  return state.of === files ? state : {};
}

/** What is left once all that waits on this device has gone up. Undefined until the server has been tried. */
export function useCapacity({ palace, room }: RoomSite): Capacity | undefined {
  const user = useUser();
  const isOwner = palace.ownerId === user.id;
  const jobs = useJobs().filter(({ base }) => base.palaceId === palace.id);
  const hung = useQuery({ ...roomMemoriesQuery(room.id), refetchOnMount: 'always', retry: false });
  const storage = useQuery({
    // With the plan in its key, it is asked again after an upgrade.
    queryKey: ['storage-left', room.id, user.plan],
    queryFn: () => requestJson<StorageLeft>('GET', route`/rooms/${room.id}/storage-left`),
    gcTime: 0,
    retry: false,
  });
  if (!hung.isFetched || !storage.isFetched) return undefined;

  // With no network it goes by what is known. The queue holds whatever the server then refuses.
  const waitingBytes = jobs.reduce((bytes, job) => bytes + (job.problem ? 0 : bytesOf(job)), 0);
  const inRoom = jobs.filter(({ base }) => base.roomId === room.id);
  const taken = hung.data
    ? withWaiting(room, hung.data, inRoom).map(({ slotIndex }) => slotIndex)
    : ALL_SLOTS.slice(0, room.memoryCount + inRoom.filter(({ kind }) => kind === 'hang').length);
  return {
    bytesLeft: storage.data ? storage.data.bytes - waitingBytes : bytesLeft(user, palace),
    freeSlots: ALL_SLOTS.filter(slot => !taken.includes(slot)),
    mayAddRooms: isOwner,
  };
}

import { useMutation, useQuery } from '@tanstack/react-query';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJobs } from '@/hooks/use-queue';
import { ApiProblem, type ProblemCode } from '@/lib/api/problem';
import { palacesQuery } from '@/lib/api/queries';
import { hasRoomToHangIn, isOwn } from '@/lib/palace/sites';
import { discardJob, moveJob, retryHeld, retryJob, saveCopy } from '@/lib/queue/actions';
import { shownAs, withWaitingCounts } from '@/lib/queue/overlay';
import { filesOf } from '@/lib/queue/store';
import type { Job } from '@/lib/queue/types';

import { DeleteMemoryDialog } from '../arranging/DeleteMemoryDialog';
import { RoomPicker } from '../arranging/RoomPicker';
import { ClashDialog } from '../memory/ClashDialog';
import { SaveProblem } from '../memory/SaveProblem';
import { Button } from '../ui/button';
import { Notice, ProblemNotice } from '../ui/notice';

/** Another room may help with these. */
const OF_THE_ROOM: ProblemCode[] = ['room_full', 'no_access', 'not_allowed', 'not_found'];

/** Why a memory is held, and the ways out. */
export function HeldChoices({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const jobs = useJobs();
  const { data: palaces = [] } = useQuery(palacesQuery);
  const [dialog, setDialog] = useState<'move' | 'clash' | 'bin'>();
  const handleClose = (): void => setDialog(undefined);
  const { mutate: attempt, error } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSettled: handleClose,
  });
  const { id, kind, base, problem, theirs } = job;
  if (!problem) return null;

  // Someone who may no longer hang in that palace can still hang it in another.
  const open = palaces.filter(each => isOwn(each) || hasRoomToHangIn(each));
  const palace = open.find(each => each.id === base.palaceId) ?? open[0];
  const mayMove = kind === 'hang' && !!palace && OF_THE_ROOM.includes(problem);
  const files = filesOf(job);
  const isBinInTheWay = kind === 'delete' && problem === 'bin_full';
  const handleRetry = (): void => attempt(() => retryJob(id));

  return (
    <View className="gap-3">
      {theirs ? (
        <Notice alarming text={t('problem.version_conflict')}>
          <Button label={t('queue.compare')} onPress={() => setDialog('clash')} />
        </Notice>
      ) : (
        <SaveProblem
          error={new ApiProblem(problem)}
          palaceId={base.palaceId}
          onRetry={() => retryHeld(problem)}
        />
      )}
      <View className={theirs && files.length === 0 ? 'hidden' : 'flex-row flex-wrap gap-3'}>
        {mayMove && (
          <Button
            icon={DoorOpen}
            label={t('queue.move')}
            onPress={() => setDialog('move')}
            className="grow"
          />
        )}
        {!theirs && (
          <Button
            kind="soft"
            icon={RotateCw}
            label={t('common.retry')}
            onPress={isBinInTheWay ? () => setDialog('bin') : handleRetry}
            className="grow"
          />
        )}
        {files.map(file => (
          <Button
            key={file.key}
            kind="soft"
            icon={Download}
            label={t(file.kind === 'voice' ? 'queue.saveVoice' : 'queue.saveFile')}
            onPress={() => attempt(() => saveCopy(file))}
            className="grow"
          />
        ))}
      </View>
      <ProblemNotice error={error} />
      {dialog === 'move' && (
        <RoomPicker
          palace={withWaitingCounts(palace, jobs)}
          currentId={base.roomId}
          onChoose={room => attempt(() => moveJob(id, room))}
          onClose={handleClose}
        />
      )}
      {dialog === 'clash' && theirs && (
        <ClashDialog
          mine={shownAs(job)}
          theirs={theirs}
          onKeepMine={handleRetry}
          onTakeTheirs={() => attempt(() => discardJob(id))}
          onClose={handleClose}
        />
      )}
      {dialog === 'bin' && (
        <DeleteMemoryDialog memory={base} onDeleted={handleClose} onKeep={handleClose} />
      )}
    </View>
  );
}

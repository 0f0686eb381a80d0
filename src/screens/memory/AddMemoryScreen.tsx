import { zodResolver } from '@hookform/resolvers/zod';
import { SLOTS_PER_ROOM } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftFields } from '@/components/memory/DraftFields';
import { DraftPage } from '@/components/memory/DraftPage';
import { FileField } from '@/components/memory/FileField';
import { FilePreview, FileThumbnail } from '@/components/memory/FilePreview';
import { RoomField } from '@/components/memory/RoomField';
import { SaveProblem } from '@/components/memory/SaveProblem';
import { VoiceField } from '@/components/memory/VoiceField';
import { Notice } from '@/components/ui/notice';
import { Unloaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import { useDraftKeeping, useKeptDraft } from '@/hooks/use-kept-draft';
import { useLocale } from '@/hooks/use-language';
import { useCounted } from '@/hooks/use-queue';
import { useRecorder } from '@/hooks/use-recorder';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { NOT_ALLOWED } from '@/lib/api/problem';
import { BLANK_DRAFT, type DraftDetails, draftSchema } from '@/lib/memory/draft';
import type { KeptDraft } from '@/lib/memory/kept-drafts';
import { isFull, mayHangIn, type RoomSite, roomToHangIn } from '@/lib/palace/sites';
import { queueMemories } from '@/lib/queue/actions';
import { refuseEarly } from '@/lib/queue/refusals';
import type { NewMemory } from '@/lib/queue/types';
import type { ScreenProps } from '@/navigation/routes';
import { showOnWall } from '@/navigation/walk-routes';
import type { PickedFile } from '@/platform/files';

type Props = ScreenProps<'AddMemory'>;

interface FormProps extends Props {
  site: RoomSite;
  kept: KeptDraft | null;
}

function NewMemoryForm({ site, kept, route, navigation }: FormProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { palace, room: from } = site;
  const wing = useCounted(palace).wings.find(({ id }) => id === site.wing.id) ?? site.wing;
  const { slot, idea } = route.params;
  const [roomId, setRoomId] = useState(from.isCorridor ? roomToHangIn(wing)?.id : from.id);
  const blank = { ...BLANK_DRAFT, inCorridor: from.isCorridor };
  const { control, handleSubmit, formState, subscribe, getValues, setValue } = useForm({
    resolver: zodResolver(draftSchema(useLocale())),
    defaultValues: { ...blank, ...kept?.fields },
  });
  const draft = useDraftKeeping({ subject: from.id, kept, subscribe, blank });
  const { file, voice } = draft;
  const recorder = useRecorder(draft.setVoice);
  const saving = useMutation({
    async mutationFn(memory: NewMemory) {
      await refuseEarly(palace.id, memory);
      return queueMemories([memory]);
    },
  });
  const room = wing.rooms.find(({ id }) => id === roomId);

  function handlePick(picked: PickedFile): void {
    if (saving.isPending) return;
    saving.reset();
    draft.setFile(picked);
    // A screen plays its video in the room, so that is where one belongs unless told otherwise.
    if (picked.kind === 'video' && getValues('displayForm') === blank.displayForm)
      setValue('displayForm', 'screen');
  }

  function handleSave({ dateValue, ...written }: DraftDetails): void {
    if (!file || !room || isFull(room)) return;
    const slotIndex = room.id === from.id ? slot : undefined;
    // With no date at all, the server takes the file's own.
    saving.mutate({
      palaceId: palace.id,
      roomId: room.id,
      file,
      voice: voice ?? undefined,
      details: { ...written, slotIndex, dateValue: dateValue ?? undefined },
    });
  }

  function handleDone(): void {
    if (!saving.isSuccess) return;
    const { details, roomId: hungIn } = saving.variables;
    const spaceId = from.isCorridor && details.inCorridor ? from.id : hungIn;
    navigation.dispatch(showOnWall(saving.data[0], spaceId, navigation.getState()));
  }

  function status(): ReactElement | null {
    if (saving.isPending || saving.isSuccess) return null;
    if (saving.error)
      return (
        <SaveProblem error={saving.error} palaceId={palace.id} onRetry={handleSubmit(handleSave)} />
      );
    if (!formState.isSubmitted) return null;
    if (!file) return <Notice alarming text={t('form.noPhoto')} />;
    if (room && !isFull(room)) return null;
    return (
      <Notice
        alarming
        text={t(room ? 'problem.room_full' : 'form.noRoom', { slots: SLOTS_PER_ROOM })}
      />
    );
  }

  function handleRoom(chosenId: string): void {
    if (saving.isError) saving.reset();
    setRoomId(chosenId);
  }

  const photo = (
    <>
      {!!idea && (
        <Text size="lead" tone="subtle">
          {t('common.idea', { idea })}
        </Text>
      )}
      <FileField roomId={roomId ?? from.id} holds={file?.kind} onPick={handlePick}>
        {file && <FilePreview key={file.uri} file={file} />}
      </FileField>
      <RoomField
        wing={wing}
        room={room}
        mayBuild={palace.ownerId === user.id}
        onChange={handleRoom}
      />
    </>
  );
  return (
    <DraftPage
      title={t('form.addTitle')}
      notice={kept ? t('form.keptEdit') : undefined}
      photo={photo}
      status={status()}
      isChanged={formState.isDirty || !!(kept || file || voice) || recorder.phase === 'recording'}
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      onSave={handleSubmit(handleSave)}
      onDone={handleDone}
      onSettled={draft.forget}
    >
      <DraftFields
        palaceId={site.palace.id}
        control={control}
        dateHint={`${t('form.dateHint')} ${t('form.dateOfPhoto')}`}
        thumbnail={<FileThumbnail file={file} />}
        voice={<VoiceField recorder={recorder} take={voice} onRemove={() => draft.setVoice()} />}
      />
    </DraftPage>
  );
}

export function AddMemoryScreen(props: Props): ReactElement {
  const { site, error, refetch } = useSite(props.route.params.roomId);
  const kept = useKeptDraft(props.route.params.roomId);
  // If the room goes while someone is writing, their words stay and they can choose another.
  const [lastSeen, setLastSeen] = useState<RoomSite>();
  if (site?.room && mayHangIn(site) && site !== lastSeen) setLastSeen(site);
  if (!lastSeen || kept === undefined)
    return (
      <Unloaded
        error={site && !mayHangIn(site) ? NOT_ALLOWED : error}
        onRetry={refetch}
        onLeave={() => props.navigation.popToTop()}
      />
    );
  return (
    <Tinted theme={lastSeen.wing.theme} className="flex-1">
      <NewMemoryForm {...props} site={lastSeen} kept={kept} />
    </Tinted>
  );
}

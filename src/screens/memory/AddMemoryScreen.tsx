import { zodResolver } from '@hookform/resolvers/zod';
import { type Memory, SLOTS_PER_ROOM } from '@palace/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftFields } from '@/components/memory/DraftFields';
import { DraftPage } from '@/components/memory/DraftPage';
import { PhotoField } from '@/components/memory/PhotoField';
import { RoomField } from '@/components/memory/RoomField';
import { UploadProgress } from '@/components/memory/UploadProgress';
import { Notice, ProblemNotice } from '@/components/ui/notice';
import { Unloaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import { useHanging } from '@/hooks/use-hanging';
import { useLocale } from '@/hooks/use-language';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { BLANK_DRAFT, type DraftDetails, draftSchema } from '@/lib/memory/draft';
import { Hanging } from '@/lib/memory/hanging';
import { isFull, type RoomSite, roomToHangIn } from '@/lib/palace/sites';
import type { ScreenProps } from '@/navigation/routes';
import { showOnWall } from '@/navigation/walk-routes';
import type { PickedFile } from '@/platform/files';

type Props = ScreenProps<'AddMemory'>;

function NewMemoryForm({ site, route, navigation }: Props & { site: RoomSite }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { palace, wing, room: from } = site;
  const { slot, idea } = route.params;
  const [roomId, setRoomId] = useState(from.isCorridor ? roomToHangIn(wing)?.id : from.id);
  const [hanging, setHanging] = useState<Hanging>();
  const { saving, sentBytes } = useHanging();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(draftSchema(useLocale())),
    defaultValues: { ...BLANK_DRAFT, inCorridor: from.isCorridor },
  });
  const room = wing.rooms.find(({ id }) => id === roomId);

  function handlePick(file: PickedFile): void {
    if (saving.isPending) return;
    saving.reset();
    setHanging(new Hanging(file, palace.id));
  }

  function handleSave({ dateValue, ...written }: DraftDetails): void {
    if (!hanging || !room || (isFull(room) && !hanging.mayExist)) return;
    const place = { roomId: room.id, slotIndex: room.id === from.id ? slot : undefined };
    // With no date at all, the server takes the photo's own.
    saving.mutate({
      hanging,
      details: { ...written, ...place, dateValue: dateValue ?? undefined },
    });
  }

  function handleDone(): void {
    const memory = saving.data as Memory;
    const spaceId = from.isCorridor && memory.inCorridor ? from.id : memory.roomId;
    navigation.dispatch(showOnWall(memory.id, spaceId, navigation.getState()));
  }

  function status(): ReactElement | null {
    if (hanging && (saving.isPending || saving.isSuccess))
      return <UploadProgress sentBytes={sentBytes} bytes={hanging.file.bytes} />;
    if (saving.error) return <ProblemNotice error={saving.error} />;
    if (!formState.isSubmitted) return null;
    if (!hanging) return <Notice alarming text={t('form.noPhoto')} />;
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
      <PhotoField file={hanging?.file} onPick={handlePick} />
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
      photo={photo}
      status={status()}
      isChanged={formState.isDirty || !!hanging}
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      onSave={handleSubmit(handleSave)}
      onDone={handleDone}
    >
      <DraftFields control={control} dateHint={`${t('form.dateHint')} ${t('form.dateOfPhoto')}`} />
    </DraftPage>
  );
}

export function AddMemoryScreen(props: Props): ReactElement {
  const { site, error, refetch } = useSite(props.route.params.roomId);
  // If the room goes while someone is writing, their words stay and they can choose another.
  const [lastSeen, setLastSeen] = useState<RoomSite>();
  if (site?.room && site !== lastSeen) setLastSeen(site);
  if (!lastSeen)
    return <Unloaded error={error} onRetry={refetch} onLeave={() => props.navigation.popToTop()} />;
  return (
    <Tinted theme={lastSeen.wing.theme} className="flex-1">
      <NewMemoryForm {...props} site={lastSeen} />
    </Tinted>
  );
}

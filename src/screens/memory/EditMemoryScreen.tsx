import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftFields } from '@/components/memory/DraftFields';
import { DraftPage, type Series } from '@/components/memory/DraftPage';
import { FileField } from '@/components/memory/FileField';
import { FilePreview, FileThumbnail, PreviewStage } from '@/components/memory/FilePreview';
import { Photo } from '@/components/memory/Photo';
import { SaveProblem } from '@/components/memory/SaveProblem';
import { VoiceField } from '@/components/memory/VoiceField';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Unloaded } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { useDraftKeeping, useKeptDraft } from '@/hooks/use-kept-draft';
import { useLocale } from '@/hooks/use-language';
import { useMemory } from '@/hooks/use-memory';
import { useJob } from '@/hooks/use-queue';
import { useRecorder } from '@/hooks/use-recorder';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { isForNow, NOT_ALLOWED } from '@/lib/api/problem';
import { changesSince, type DraftDetails, draftOf, draftSchema } from '@/lib/memory/draft';
import type { KeptDraft } from '@/lib/memory/kept-drafts';
import { queueChange } from '@/lib/queue/actions';
import { refuseEarly } from '@/lib/queue/refusals';
import type { Hung } from '@/lib/queue/types';
import { isEmptyWish } from '@/lib/queue/wishes';
import type { ScreenProps } from '@/navigation/routes';
import type { PickedFile } from '@/platform/files';

const NO_TURN = { degrees: 0, of: 0 };

interface FormProps {
  latest: Hung;
  kept: KeptDraft | null;
  series?: Series;
  onDone: () => void;
}

function EditForm({ latest, kept, series, onDone }: FormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [opened] = useState(latest);
  const start = kept?.start ?? opened;
  const blank = draftOf(opened, locale);
  const { control, handleSubmit, formState, subscribe } = useForm({
    resolver: zodResolver(draftSchema(locale)),
    defaultValues: { ...blank, ...kept?.fields },
  });
  const draft = useDraftKeeping({ subject: start.id, kept, subscribe, blank, start });
  const { file, voice } = draft;
  const recorder = useRecorder(draft.setVoice);

  // A turn is meant for the picture that was seen, not for one turned or replaced meanwhile.
  const [turn, setTurn] = useState(NO_TURN);
  const waitingDegrees = useJob(start.id)?.degrees ?? 0;
  const isSamePicture = file || turn.of === latest.pictureVersion || turn.of < 0;
  const degrees = isSamePicture ? turn.degrees : 0;

  const saving = useMutation({
    async mutationFn(details: DraftDetails) {
      const change = { details: changesSince(opened, details), file, voice, degrees };
      if (isEmptyWish(change)) return;
      await refuseEarly(start.palaceId, change);
      await queueChange({ ...start, pictureVersion: latest.pictureVersion }, change);
    },
  });
  const handleSave = handleSubmit(details => saving.mutate(details));

  function handlePick(picked: PickedFile): void {
    if (saving.isPending) return;
    saving.reset();
    draft.setFile(picked);
    setTurn(NO_TURN);
  }

  const handleRotate = (): void =>
    setTurn({ degrees: (degrees + 90) % 360, of: latest.pictureVersion });

  const saved = { memoryId: latest.id, version: latest.pictureVersion };
  const photo = (
    <FileField holds={file?.kind ?? latest.mediaType} onPick={handlePick}>
      {file ? (
        <FilePreview key={file.uri} file={file} degrees={degrees} />
      ) : (
        <PreviewStage degrees={(waitingDegrees + degrees) % 360}>
          <Photo whole {...saved} size="near" className="flex-1" />
        </PreviewStage>
      )}
      {file && <Notice text={t(latest.version > 0 ? 'form.replacing' : 'form.replacingNew')} />}
      {/* A new video's preview is a player, whose controls would turn with it. */}
      {file?.kind !== 'video' && (
        <Button kind="soft" icon={RotateCw} label={t('form.rotate')} onPress={handleRotate} />
      )}
    </FileField>
  );
  return (
    <DraftPage
      title={t('form.editTitle')}
      notice={kept ? t('form.keptEdit') : undefined}
      photo={photo}
      series={series}
      status={
        saving.error && (
          <SaveProblem error={saving.error} palaceId={start.palaceId} onRetry={handleSave} />
        )
      }
      isChanged={
        formState.isDirty ||
        !!(kept || file || degrees) ||
        voice !== undefined ||
        recorder.phase === 'recording'
      }
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      onSave={handleSave}
      onDone={onDone}
      onSettled={draft.forget}
    >
      <DraftFields
        palaceId={start.palaceId}
        people={opened.people}
        control={control}
        dateHint={t('form.dateHint')}
        thumbnail={
          file ? (
            <FileThumbnail file={file} />
          ) : (
            <Photo {...saved} size="wall" className="absolute inset-0" />
          )
        }
        voice={
          <VoiceField
            recorder={recorder}
            take={voice}
            memory={latest}
            onRemove={() => draft.setVoice(latest.voiceStatus ? null : undefined)}
          />
        }
      />
    </DraftPage>
  );
}

export function EditMemoryScreen({ route, navigation }: ScreenProps<'EditMemory'>): ReactElement {
  const { memoryId, nextIds } = route.params;
  const { memory, error, refetch } = useMemory(memoryId);
  const kept = useKeptDraft(memoryId);
  const { site } = useSite(memory?.roomId);
  const isAuthor = useUser().id === memory?.authorId;
  const coming = nextIds ? nextIds.split(',') : [];
  const [total] = useState(coming.length + 1);

  function handleDone(): void {
    const [nextId, ...later] = coming;
    if (nextId) navigation.setParams({ memoryId: nextId, nextIds: later.join() || undefined });
    else if (total > 1) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Memory', { memoryId }));
  }

  // One that has been deleted meanwhile does not end the series.
  const isMissing = total > 1 && !!error && !isForNow(error);
  const handleMissing = useEffectEvent(handleDone);
  useEffect(() => {
    if (isMissing) handleMissing();
  }, [isMissing, memoryId]);

  // An author's form stays open whatever becomes of their role, so that their words do.
  const isRefused = !!site?.room && site.room.role !== 'owner' && !isAuthor;
  if (!memory || kept === undefined || isRefused)
    return (
      <Unloaded
        error={isRefused ? NOT_ALLOWED : error}
        onRetry={refetch}
        onLeave={() => navigation.popToTop()}
      />
    );
  return (
    <Tinted theme={site?.wing?.theme} className="flex-1">
      <EditForm
        key={memoryId}
        latest={memory}
        kept={kept}
        series={total > 1 ? { place: total - coming.length, total } : undefined}
        onDone={handleDone}
      />
    </Tinted>
  );
}

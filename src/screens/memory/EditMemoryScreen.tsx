import { zodResolver } from '@hookform/resolvers/zod';
import type { Memory } from '@palace/domain';
import { StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClashDialog } from '@/components/memory/ClashDialog';
import { DraftFields } from '@/components/memory/DraftFields';
import { DraftPage } from '@/components/memory/DraftPage';
import { FileField } from '@/components/memory/FileField';
import { FilePreview, FileThumbnail, PreviewStage } from '@/components/memory/FilePreview';
import { Photo } from '@/components/memory/Photo';
import { SaveProblem } from '@/components/memory/SaveProblem';
import { UploadProgress } from '@/components/memory/UploadProgress';
import { VoiceField } from '@/components/memory/VoiceField';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Unloaded } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { useDraftKeeping, useKeptDraft } from '@/hooks/use-kept-draft';
import { useLocale } from '@/hooks/use-language';
import { useMemory } from '@/hooks/use-memory';
import { useRecorder } from '@/hooks/use-recorder';
import { useSite } from '@/hooks/use-site';
import { changeMemory } from '@/lib/api/memories';
import { codeOf } from '@/lib/api/problem';
import { changesSince, type DraftDetails, draftOf, draftSchema } from '@/lib/memory/draft';
import type { KeptDraft } from '@/lib/memory/kept-drafts';
import { bytesOf, Uploads } from '@/lib/memory/uploads';
import type { ScreenProps } from '@/navigation/routes';
import type { PickedFile } from '@/platform/files';

const TURNS = [undefined, 90, 180, 270] as const;

interface FormProps {
  latest: Memory;
  kept: KeptDraft | null;
  refetch: () => Promise<unknown>;
  onDone: () => void;
}

function EditForm({ latest, kept, refetch, onDone }: FormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [start, setStart] = useState({ ...latest, version: kept?.version ?? latest.version });
  const [isRestored, setIsRestored] = useState(!!kept);
  const [file, setFile] = useState<PickedFile>();
  const [voice, setVoice] = useState<PickedFile | null>();
  const [turns, setTurns] = useState(0);
  const [uploads] = useState(() => new Uploads(latest.palaceId));
  const [sentBytes, setSentBytes] = useState(0);
  const recorder = useRecorder(setVoice);
  const { control, handleSubmit, formState, reset, subscribe } = useForm({
    resolver: zodResolver(draftSchema(locale)),
    defaultValues: { ...draftOf(start, locale), ...kept?.fields },
  });
  const forgetDraft = useDraftKeeping(start.id, subscribe, draftOf(start, locale), start.version);
  // A turn is meant for the picture that was seen, not for one turned or replaced meanwhile.
  const rotateBy =
    file || latest.pictureVersion === start.pictureVersion ? TURNS[turns] : undefined;

  const saving = useMutation({
    async mutationFn({ details, version }: { details: DraftDetails; version: number }) {
      setSentBytes(0);
      const sent = await uploads.send({ file, voice }, setSentBytes);
      return changeMemory(start.id, {
        ...changesSince(start, details),
        ...sent,
        rotateBy,
        version,
      });
    },
    onError: error => codeOf(error) === 'version_conflict' && refetch(),
  });
  const saveOver = ({ version }: Memory) =>
    handleSubmit(details => saving.mutate({ details, version }));
  const isClashing =
    codeOf(saving.error) === 'version_conflict' && latest.version !== start.version;

  function handleTakeTheirs(): void {
    setStart(latest);
    reset(draftOf(latest, locale));
    setIsRestored(false);
    setTurns(0);
    forgetDraft();
    saving.reset();
  }

  function handlePick(picked: PickedFile): void {
    if (saving.isPending) return;
    saving.reset();
    setFile(picked);
    setTurns(0);
  }

  function handleRotate(): void {
    setTurns((TURNS.indexOf(rotateBy) + 1) % TURNS.length);
    setStart({ ...start, pictureVersion: latest.pictureVersion });
  }

  function status(): ReactElement | null {
    const bytes = bytesOf({ file, voice });
    if (saving.isPending && bytes > 0)
      return <UploadProgress sentBytes={sentBytes} bytes={bytes} />;
    if (!saving.error || isClashing) return null;
    return <SaveProblem error={saving.error} palaceId={start.palaceId} onRetry={saveOver(start)} />;
  }

  const kind = file?.kind ?? latest.mediaType;
  const saved = { memoryId: latest.id, version: latest.pictureVersion };
  const photo = (
    <FileField holds={kind} onPick={handlePick}>
      {file ? (
        <FilePreview key={file.uri} file={file} degrees={rotateBy} />
      ) : (
        <PreviewStage degrees={rotateBy}>
          <Photo whole {...saved} size="near" className="flex-1" />
        </PreviewStage>
      )}
      {file && <Notice text={t('form.replacing')} />}
      {/* A new video's preview is a player, whose controls would turn with it. */}
      {file?.kind !== 'video' && (
        <Button kind="soft" icon={RotateCw} label={t('form.rotate')} onPress={handleRotate} />
      )}
    </FileField>
  );
  return (
    <DraftPage
      title={t('form.editTitle')}
      notice={isRestored ? t('form.keptEdit') : undefined}
      photo={photo}
      status={status()}
      isChanged={
        formState.isDirty ||
        isRestored ||
        !!(file || rotateBy) ||
        voice !== undefined ||
        recorder.phase === 'recording'
      }
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      onSave={saveOver(start)}
      onDone={onDone}
      onSettled={forgetDraft}
    >
      <DraftFields
        palaceId={start.palaceId}
        people={start.people}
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
            onRemove={() => setVoice(latest.voiceStatus ? null : undefined)}
          />
        }
      />
      {isClashing && (
        <ClashDialog
          theirs={latest}
          onKeepMine={saveOver(latest)}
          onTakeTheirs={handleTakeTheirs}
          onClose={saving.reset}
        />
      )}
    </DraftPage>
  );
}

export function EditMemoryScreen({ route, navigation }: ScreenProps<'EditMemory'>): ReactElement {
  const { memoryId } = route.params;
  const { data: memory, error, refetch } = useMemory(memoryId);
  const kept = useKeptDraft(memoryId);
  const { site } = useSite(memory?.roomId);
  if (!memory || kept === undefined)
    return <Unloaded error={error} onRetry={refetch} onLeave={() => navigation.popToTop()} />;
  return (
    <Tinted theme={site?.wing?.theme} className="flex-1">
      <EditForm
        key={memoryId}
        latest={memory}
        kept={kept}
        refetch={refetch}
        onDone={() => navigation.dispatch(StackActions.popTo('Memory', { memoryId }))}
      />
    </Tinted>
  );
}

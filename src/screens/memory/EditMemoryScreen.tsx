import { zodResolver } from '@hookform/resolvers/zod';
import type { Memory } from '@palace/domain';
import { StackActions } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClashDialog } from '@/components/memory/ClashDialog';
import { DraftFields } from '@/components/memory/DraftFields';
import { DraftPage } from '@/components/memory/DraftPage';
import { Photo } from '@/components/memory/Photo';
import { ProblemNotice } from '@/components/ui/notice';
import { Unloaded } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { useLocale } from '@/hooks/use-language';
import { useSite } from '@/hooks/use-site';
import { changeMemory } from '@/lib/api/memories';
import { codeOf } from '@/lib/api/problem';
import { memoryQuery } from '@/lib/api/queries';
import { changesSince, type DraftDetails, draftOf, draftSchema } from '@/lib/memory/draft';
import type { ScreenProps } from '@/navigation/routes';

interface FormProps {
  latest: Memory;
  refetch: () => Promise<unknown>;
  onDone: () => void;
}

function EditForm({ latest, refetch, onDone }: FormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [start, setStart] = useState(latest);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(draftSchema(locale)),
    defaultValues: draftOf(start, locale),
  });
  const saving = useMutation({
    mutationFn: ({ details, version }: { details: DraftDetails; version: number }) =>
      changeMemory(start.id, { ...changesSince(start, details), version }),
    onError: error => codeOf(error) === 'version_conflict' && refetch(),
  });
  const saveOver = ({ version }: Memory) =>
    handleSubmit(details => saving.mutate({ details, version }));
  const isClashing =
    codeOf(saving.error) === 'version_conflict' && latest.version !== start.version;

  function handleTakeTheirs(): void {
    setStart(latest);
    reset(draftOf(latest, locale));
    saving.reset();
  }

  return (
    <DraftPage
      title={t('form.editTitle')}
      photo={
        <Photo
          whole
          memoryId={start.id}
          size="near"
          className="aspect-[4/3] rounded-card bg-stage"
        />
      }
      status={saving.error && !isClashing && <ProblemNotice error={saving.error} />}
      isChanged={formState.isDirty}
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      onSave={saveOver(start)}
      onDone={onDone}
    >
      <DraftFields control={control} dateHint={t('form.dateHint')} />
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
  const { data: memory, error, refetch } = useQuery(memoryQuery(memoryId));
  const { site } = useSite(memory?.roomId);
  if (!memory)
    return <Unloaded error={error} onRetry={refetch} onLeave={() => navigation.popToTop()} />;
  return (
    <Tinted theme={site?.wing?.theme} className="flex-1">
      <EditForm
        key={memoryId}
        latest={memory}
        refetch={refetch}
        onDone={() => navigation.dispatch(StackActions.popTo('Memory', { memoryId }))}
      />
    </Tinted>
  );
}

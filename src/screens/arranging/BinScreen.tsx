import { type DeletedMemory, KEEP_DELETED_DAYS, type Memory } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeletedCard } from '@/components/arranging/DeletedCard';
import { ListPage } from '@/components/ui/list-page';
import { RoomPicker } from '@/components/arranging/RoomPicker';
import { UpgradePrompt } from '@/components/billing/UpgradePrompt';
import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/confirm';
import { IconDisc } from '@/components/ui/icon';
import { Notice, ProblemNotice } from '@/components/ui/notice';
import { Unloaded } from '@/components/ui/states';
import { Heading } from '@/components/ui/text';
import { useGoToMemory } from '@/hooks/use-go-to-memory';
import { useMemoryText } from '@/hooks/use-memory-text';
import { useSite } from '@/hooks/use-site';
import { binQuery, eraseDeleted, restoreMemory, restorePortrait } from '@/lib/api/bin';
import { codeOf } from '@/lib/api/problem';
import type { ScreenProps } from '@/navigation/routes';

interface Homeless {
  memory: DeletedMemory;
  reason: 'roomGone' | 'roomFull';
}

function Restored({ memory, isWhole }: { memory: Memory; isWhole: boolean }): ReactElement {
  const { t } = useTranslation();
  const goToMemory = useGoToMemory();
  const { title } = useMemoryText()(memory);
  const room = useSite(memory.roomId).site?.room?.title;
  return (
    <Notice text={isWhole ? t('bin.restored', { title, room }) : t('earlier.restored', { title })}>
      <Button label={t('bin.see')} onPress={() => goToMemory(memory)} />
    </Notice>
  );
}

export function BinScreen({ navigation }: ScreenProps<'Bin'>): ReactElement {
  const { t } = useTranslation();
  const describe = useMemoryText();
  const { data: deleted, error, refetch } = useQuery({ ...binQuery, refetchOnMount: 'always' });
  const [homeless, setHomeless] = useState<Homeless>();
  const [doomed, setDoomed] = useState<DeletedMemory>();
  const palace = useSite(homeless?.memory.palaceId).site?.palace;
  const erasing = useMutation({ mutationFn: eraseDeleted, onSuccess: () => setDoomed(undefined) });
  const restoring = useMutation({
    mutationFn: async ({ memory, roomId }: { memory: DeletedMemory; roomId: string | null }) =>
      roomId ? restoreMemory(memory.id, roomId) : restorePortrait(memory.id),
    onError(problem, { memory }) {
      if (codeOf(problem) === 'room_full') setHomeless({ memory, reason: 'roomFull' });
    },
  });

  function handleRestore(memory: DeletedMemory, roomId = memory.roomId): void {
    const hasPlace = !!roomId || memory.kind === 'portrait';
    setHomeless(hasPlace ? undefined : { memory, reason: 'roomGone' });
    if (hasPlace) restoring.mutate({ memory, roomId });
  }

  function handleErase(memory: DeletedMemory): void {
    erasing.reset();
    setDoomed(memory);
  }

  function warningFor(memory: DeletedMemory): { question: string; consequence: string } {
    const { title } = describe(memory);
    if (memory.kind === 'memory')
      return {
        question: t('bin.eraseQuestion', { title }),
        consequence: t('bin.eraseConsequence'),
      };
    const name = t(`earlier.${memory.kind}`, { title });
    return {
      question: t('earlier.eraseQuestion'),
      consequence: t(
        memory.kind === 'portrait'
          ? 'earlier.portraitEraseConsequence'
          : 'earlier.eraseConsequence',
        { name },
      ),
    };
  }

  function renderOutcome(): ReactElement | undefined {
    if (restoring.isSuccess) {
      const { kind, title } = restoring.variables.memory;
      if (!restoring.data) return <Notice text={t('earlier.portraitRestored', { title })} />;
      return <Restored memory={restoring.data} isWhole={kind === 'memory'} />;
    }
    if (!restoring.isError || homeless) return undefined;
    if (codeOf(restoring.error) !== 'quota_exceeded')
      return <ProblemNotice error={restoring.error} />;
    const { variables } = restoring;
    return (
      <UpgradePrompt
        palaceId={variables.memory.palaceId}
        onUpgraded={() => restoring.mutate(variables)}
      />
    );
  }

  if (!deleted) return <Unloaded error={error} onRetry={refetch} onLeave={navigation.goBack} />;
  return (
    <>
      <ListPage
        title={t('bin.title')}
        intro={t('bin.hint', { days: KEEP_DELETED_DAYS })}
        onBack={navigation.goBack}
        items={deleted}
        footer={renderOutcome()}
        renderItem={memory => (
          <DeletedCard
            memory={memory}
            isRestoring={restoring.isPending && restoring.variables.memory.id === memory.id}
            onRestore={() => handleRestore(memory)}
            onErase={() => handleErase(memory)}
          />
        )}
      >
        {deleted.length === 0 && (
          <View className="items-center gap-4 pt-12">
            <IconDisc of={Trash} large />
            <Heading level={2} className="text-center">
              {t('bin.empty')}
            </Heading>
          </View>
        )}
      </ListPage>
      {homeless && palace && (
        <RoomPicker
          palace={palace}
          reason={t(`bin.${homeless.reason}`)}
          onChoose={room => handleRestore(homeless.memory, room.id)}
          onClose={() => setHomeless(undefined)}
        />
      )}
      {doomed && (
        <Confirm
          {...warningFor(doomed)}
          confirmLabel={t('bin.eraseConfirm')}
          keepLabel={t('common.keep')}
          busy={erasing.isPending}
          error={erasing.error}
          onConfirm={() => erasing.mutate(doomed.id)}
          onKeep={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

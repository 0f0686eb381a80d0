import { mayChangeMemory } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemoryView } from '@/components/memory/MemoryView';
import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/confirm';
import { Unloaded } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { deleteMemory } from '@/lib/api/memories';
import { isPassing } from '@/lib/api/problem';
import { memoryQuery } from '@/lib/api/queries';
import type { ScreenProps } from '@/navigation/routes';
import { showOnWall, spaceIdBelow } from '@/navigation/walk-routes';

export function MemoryScreen({ route, navigation }: ScreenProps<'Memory'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { memoryId } = route.params;
  const { data: memory, error, refetch } = useQuery(memoryQuery(memoryId));
  const { site } = useSite(memory?.roomId);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleting = useMutation({ mutationFn: deleteMemory });

  if (!memory || (error && !isPassing(error))) {
    return <Unloaded error={error} onRetry={refetch} onLeave={() => navigation.popToTop()} />;
  }

  /** Back to the same spot or, after a link, into the memory's room. */
  const leave = (facingId: string | null): void => {
    const state = navigation.getState();
    if (!navigation.isFocused()) return;
    if (spaceIdBelow(state)) navigation.goBack();
    else navigation.dispatch(showOnWall(facingId, memory.roomId, state));
  };

  const actions = site?.room && mayChangeMemory(site.room.role, memory.authorId === user.id) && (
    <View className="flex-row flex-wrap gap-3">
      <Button
        kind="soft"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditMemory', { memoryId })}
        className="grow"
      />
      <Button
        kind="caution"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
        className="grow"
      />
    </View>
  );
  return (
    <Tinted theme={site?.wing?.theme} className="flex-1">
      <MemoryView
        memory={memory}
        place={site?.room && `${site.wing.title} · ${site.room.title}`}
        actions={actions}
        onBack={() => leave(memoryId)}
      />
      {isConfirming && (
        <Confirm
          question={t('memory.deleteQuestion')}
          consequence={t('memory.deleteConsequence')}
          confirmLabel={t('memory.deleteConfirm')}
          keepLabel={t('common.keep')}
          busy={deleting.isPending}
          error={deleting.error}
          onConfirm={() => deleting.mutate(memoryId, { onSuccess: () => leave(null) })}
          onKeep={() => setIsConfirming(false)}
        />
      )}
    </Tinted>
  );
}

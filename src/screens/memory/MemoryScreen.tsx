import { mayChangeMemory, type Memory } from '@palace/domain';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemoryView } from '@/components/memory/MemoryView';
import { Stepper } from '@/components/memory/Stepper';
import { JobStatus } from '@/components/queue/JobStatus';
import { Button } from '@/components/ui/button';
import { Unloaded } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { useMemory } from '@/hooks/use-memory';
import { useJob } from '@/hooks/use-queue';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { useWalls } from '@/hooks/use-walls';
import { offerMemory } from '@/lib/api/memories';
import { isPassing } from '@/lib/api/problem';
import type { ScreenProps } from '@/navigation/routes';
import { showOnWall, spaceIdBelow } from '@/navigation/walk-routes';
import { useWalk } from '@/stores/walk';

const DeleteMemoryDialog = lazy(async () => ({
  default: (await import('@/components/arranging/DeleteMemoryDialog')).DeleteMemoryDialog,
}));
const HeldChoices = lazy(async () => ({
  default: (await import('@/components/queue/HeldChoices')).HeldChoices,
}));

export function MemoryScreen({ route, navigation }: ScreenProps<'Memory'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { memoryId } = route.params;
  const { memory, error, refetch } = useMemory(memoryId);
  const { site } = useSite(memory?.roomId);
  const cameFrom = useSite(spaceIdBelow(navigation.getState())).site?.room;
  const spaceId = cameFrom?.isCorridor && memory?.inCorridor ? cameFrom.id : memory?.roomId;
  const neighbours = useWalls(useSite(spaceId).site).memories;
  const job = useJob(memoryId);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!memory || (error && !isPassing(error))) {
    return <Unloaded error={error} onRetry={refetch} onLeave={() => navigation.popToTop()} />;
  }

  /** Back to the same spot or, after a link, into the memory's room. */
  const leave = (facingId: string | null): void => {
    const state = navigation.getState();
    if (!navigation.isFocused()) return;
    const below = state.routes[state.index - 1];
    const from = below && (getFocusedRouteNameFromRoute(below) ?? below.name);
    const isFromList = ['Person', 'Find', 'Waiting', 'Record'].includes(from);
    if (isFromList || spaceIdBelow(state)) navigation.goBack();
    else navigation.dispatch(showOnWall(facingId, memory.roomId, state));
  };

  function handleStep(to: Memory): void {
    offerMemory(to);
    navigation.setParams({ memoryId: to.id });
    // The walk keeps up, so that going back stands before the last one seen.
    if (cameFrom?.id === spaceId) useWalk.setState({ awaitedMemoryId: to.id });
  }

  const mayChange = site?.room && mayChangeMemory(site.room.role, memory.authorId === user.id);
  const actions = (job || mayChange) && (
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
        actions={
          <>
            <JobStatus memoryId={memoryId} />
            <Suspense>{job?.problem && <HeldChoices job={job} />}</Suspense>
            {actions}
          </>
        }
        footer={<Stepper memories={neighbours ?? []} memoryId={memoryId} onStep={handleStep} />}
        onBack={() => leave(memoryId)}
      />
      <Suspense>
        {isConfirming && (
          <DeleteMemoryDialog
            memory={memory}
            onDeleted={() => leave(null)}
            onKeep={() => setIsConfirming(false)}
          />
        )}
      </Suspense>
    </Tinted>
  );
}

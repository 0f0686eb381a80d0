import { mayHang } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Afterwards } from '@/components/shoebox/Afterwards';
import { Gathering } from '@/components/shoebox/Gathering';
import { Progress } from '@/components/shoebox/Progress';
import { Unloaded, Waiting } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { useQueue } from '@/hooks/use-queue';
import { useShoebox } from '@/hooks/use-shoebox';
import { useSite } from '@/hooks/use-site';
import { ApiProblem } from '@/lib/api/problem';
import { roomToHangIn } from '@/lib/palace/sites';
import { finishShoebox } from '@/lib/shoebox/hanging';
import { shoeboxesQuery, type ShoeboxRecord } from '@/lib/shoebox/records';
import type { ScreenProps } from '@/navigation/routes';
import { showOnWall } from '@/navigation/walk-routes';

const NO_ROOM = new ApiProblem('no_access');

interface StartedProps {
  record: ShoeboxRecord;
  isFinishing: boolean;
  onFinish: () => void;
  onBack: () => void;
}

function Started(props: StartedProps): ReactElement {
  const shoebox = useShoebox(props.record);
  return shoebox.isOver ? (
    <Afterwards {...props} shoebox={shoebox} />
  ) : (
    <Progress {...props} shoebox={shoebox} />
  );
}

export function ShoeboxScreen({ route, navigation }: ScreenProps<'Shoebox'>): ReactElement {
  const { roomId, batchId } = route.params;
  const { site, error, refetch } = useSite(roomId);
  const enabled = useQueue(queue => queue.isLoaded);
  const records = useQuery({ ...shoeboxesQuery, enabled });
  const record = records.data?.find(({ id }) => id === batchId);
  const handleLeave = (): void => navigation.popToTop();
  const finishing = useMutation({
    mutationFn: finishShoebox,
    onSuccess: () =>
      site ? navigation.dispatch(showOnWall(null, roomId, navigation.getState())) : handleLeave(),
  });

  function step(): ReactElement {
    if (record)
      return (
        <Started
          record={record}
          isFinishing={finishing.isPending}
          onFinish={() => finishing.mutate(record.id)}
          onBack={navigation.goBack}
        />
      );
    if (!records.data) return <Unloaded error={records.error} onRetry={records.refetch} />;
    if (finishing.isPending || finishing.isSuccess) return <Waiting />;
    const room = site?.room?.isCorridor ? roomToHangIn(site.wing) : site?.room;
    if (!site?.room || !room || !mayHang(room.role))
      return <Unloaded error={site ? NO_ROOM : error} onRetry={refetch} onLeave={handleLeave} />;
    return (
      <Gathering
        site={{ ...site, room }}
        onRoom={id => navigation.setParams({ roomId: id })}
        onStarted={id => navigation.setParams({ batchId: id })}
        onBack={navigation.goBack}
      />
    );
  }

  return (
    <Tinted theme={site?.wing?.theme} className="flex-1">
      {step()}
    </Tinted>
  );
}

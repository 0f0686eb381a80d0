import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OverviewList } from '@/components/overview/OverviewList';
import { BuildDialog, type BuildJob } from '@/components/palace/BuildDialog';
import { Toasts } from '@/components/sharing/Toasts';
import { Unloaded, Waiting } from '@/components/ui/states';
import { palacesQuery } from '@/lib/api/queries';
import { verificationsQuery } from '@/lib/legacy/plans';
import { invitationsQuery } from '@/lib/sharing/invitations';

import { CreatePalaceScreen } from './CreatePalaceScreen';

export function OverviewScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: palaces, error, refetch } = useQuery(palacesQuery);
  const { data: invitations = [], isFetched } = useQuery(invitationsQuery);
  const verifying = useQuery(verificationsQuery);
  const verifications = verifying.data ?? [];
  const [job, setJob] = useState<BuildJob>();

  if (!palaces) return <Unloaded error={error} onRetry={refetch} />;
  if (palaces.length + invitations.length + verifications.length === 0)
    return isFetched && verifying.isFetched ? <CreatePalaceScreen /> : <Waiting />;
  return (
    <SafeAreaView role="main" edges={['top', 'left', 'right']} className="flex-1 bg-background">
      <OverviewList
        palaces={palaces}
        invitations={invitations}
        verifications={verifications}
        onEnterHall={palaceId => navigation.navigate('Hall', { palaceId })}
        onEnterRoom={roomId => navigation.navigate('Room', { roomId })}
        onHang={(roomId, idea) => navigation.navigate('AddMemory', { roomId, idea })}
        onBuild={setJob}
        onFind={() => navigation.navigate('Find')}
        onCreate={() => navigation.navigate('NewPalace')}
      />
      {job && <BuildDialog job={job} onClose={() => setJob(undefined)} />}
      <Toasts />
    </SafeAreaView>
  );
}

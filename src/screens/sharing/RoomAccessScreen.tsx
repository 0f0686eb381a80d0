import type { Invited } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteForm } from '@/components/sharing/InviteForm';
import { toast, Toasts } from '@/components/sharing/Toasts';
import { VisitorDialog } from '@/components/sharing/VisitorDialog';
import { VisitorList } from '@/components/sharing/VisitorList';
import { Page } from '@/components/ui/page';
import { Unloaded } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { useIsWide } from '@/hooks/use-layout';
import { useSite } from '@/hooks/use-site';
import { reachOf } from '@/lib/sharing/link-reach';
import { visitorsQuery } from '@/lib/sharing/visitors';
import type { ScreenProps } from '@/navigation/routes';

/** So that the owner sees who takes a QR code while they hold it up. */
const ASK_AGAIN_MS = 4000;

export function RoomAccessScreen({ route, navigation }: ScreenProps<'RoomAccess'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { roomId } = route.params;
  const { site, error, refetch: refetchPalaces } = useSite(roomId);
  const list = useQuery({
    ...visitorsQuery(roomId),
    staleTime: 0,
    refetchInterval: ({ state }) => !!state.data?.some(({ link }) => link) && ASK_AGAIN_MS,
  });
  const visitors = list.data;
  const [opened, setOpened] = useState<Pick<Invited, 'id'> & Partial<Invited>>();

  // The palace list names each room's visitors too.
  useEffect(() => {
    if (visitors) refetchPalaces();
  }, [visitors, refetchPalaces]);

  function handleInvited(invited: Invited): void {
    const { delivery, email, link } = invited;
    const isDone = delivery === 'mail' && !reachOf(link ?? '');
    setOpened(isDone ? undefined : invited);
    if (isDone) toast(t('access.delivery.mail', { email }));
  }

  function handleRetry(): void {
    refetchPalaces();
    void list.refetch();
  }

  if (!site?.room || !visitors)
    return (
      <Unloaded
        error={error ?? list.error}
        onRetry={handleRetry}
        onLeave={() => navigation.popToTop()}
      />
    );
  const room = site.room.title;
  const access = visitors.find(({ id }) => id === opened?.id);
  const column = isWide ? 'flex-1' : undefined;
  return (
    <Tinted theme={site.wing.theme} className="flex-1">
      <Page
        wide={isWide}
        title={t('access.of', { room })}
        intro={t('access.intro', { room })}
        onBack={navigation.goBack}
      >
        <View className={isWide ? 'flex-row gap-12' : 'gap-8'}>
          <View className={column}>
            <VisitorList visitors={visitors} onOpen={setOpened} />
          </View>
          <View className={column}>
            <InviteForm roomId={roomId} onInvited={handleInvited} />
          </View>
        </View>
      </Page>
      {access && (
        <VisitorDialog
          access={access}
          roomTitle={room}
          delivery={opened?.delivery}
          onRenewed={handleInvited}
          onClose={() => setOpened(undefined)}
        />
      )}
      <Toasts />
    </Tinted>
  );
}

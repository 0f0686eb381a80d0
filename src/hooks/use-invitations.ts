import type { Invitation } from '@palace/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { invitationsQuery } from '@/lib/sharing/invitations';
import { useLastInvitation } from '@/stores/invitations';

const ASK_AGAIN_MS = 30_000;

/**
 * For the tabs, so that no room is covered. The invitations that were waiting when they were first
 * seen open by themselves, each once the last is answered. Later ones only show on the Overview.
 */
export function useOpeningInvitations(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: pending, isFetchedAfterMount } = useQuery({
    ...invitationsQuery,
    staleTime: 0,
    refetchInterval: isFocused && ASK_AGAIN_MS,
  });
  const due = useRef<Invitation[]>(null);

  useEffect(() => {
    if (!isFocused || !isFetchedAfterMount) return;
    const isPending = (id?: string): boolean => !!pending?.some(each => each.id === id);
    const isPutOff = isPending(useLastInvitation.getState().id);
    const [next, ...later] = (due.current ?? pending ?? []).filter(
      ({ id }) => !isPutOff && isPending(id),
    );
    due.current = later;
    if (!next) return;
    useLastInvitation.setState({ id: next.id });
    navigation.navigate('Invitation', { inviteId: next.id });
  }, [navigation, isFocused, isFetchedAfterMount, pending]);

  useEffect(() => () => useLastInvitation.setState({ id: undefined }), []);
}

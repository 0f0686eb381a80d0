import { type Invitation, INVITE_VALID_DAYS } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailX from 'lucide-react-native/icons/mail-x';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationForm } from '@/components/sharing/InvitationForm';
import { Button } from '@/components/ui/button';
import { ProblemNotice, useProblemText } from '@/components/ui/notice';
import { MessagePage, Unloaded } from '@/components/ui/states';
import { useUser } from '@/hooks/use-user';
import { signOut } from '@/lib/api/account';
import { codeOf, isForNow } from '@/lib/api/problem';
import { invitationPath } from '@/lib/links';
import { declineInvitation, invitationQuery, renewRooms } from '@/lib/sharing/invitations';
import type { ScreenProps } from '@/navigation/routes';
import { useLastInvitation } from '@/stores/invitations';
import { replaceLink } from '@/stores/link';

interface Closable {
  onClose: () => void;
}

function OtherAddress({ inviteId, onClose }: Closable & { inviteId: string }): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const leaving = useMutation({
    mutationFn: signOut,
    onSuccess: () => replaceLink(invitationPath(inviteId)),
  });
  return (
    <MessagePage
      icon={AtSign}
      title={t('invitation.otherAddress')}
      text={t('invitation.signedInAs', { email })}
    >
      <ProblemNotice error={leaving.error} />
      <Button label={t('invitation.switch')} busy={leaving.isPending} onPress={leaving.mutate} />
      <Button kind="soft" label={t('common.toOverview')} onPress={onClose} />
    </MessagePage>
  );
}

function Expired({ invitation, onClose }: Closable & { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const { inviterName: name, roomTitle: room, palaceName: palace } = invitation;
  // If the server can't be told, it only shows once more.
  const closing = useMutation({ mutationFn: declineInvitation });
  return (
    <MessagePage
      icon={Hourglass}
      title={t('invitation.askAgain')}
      text={t('invitation.expired', { name, room, palace, days: INVITE_VALID_DAYS })}
    >
      <Button
        label={t('common.close')}
        busy={closing.isPending}
        onPress={() => closing.mutate(invitation, { onSettled: onClose })}
      />
    </MessagePage>
  );
}

/** People keep the mail, and use its link as their way in. */
function Accepted({ onEnter, onClose }: Closable & { onEnter: () => void }): ReactElement {
  const { mutate, error } = useMutation({ mutationFn: renewRooms });
  const handleEnter = (): void => mutate(undefined, { onSuccess: onEnter });
  const enter = useEffectEvent(handleEnter);
  useEffect(() => enter(), []);
  return <Unloaded error={error} onRetry={handleEnter} onLeave={onClose} />;
}

export function InvitationScreen({ route, navigation }: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation();
  const describe = useProblemText();
  const { inviteId } = route.params;
  const query = useQuery({ ...invitationQuery(inviteId), staleTime: 0, gcTime: 0 });
  const { data: invitation, error } = query;
  const handleClose = (): void => navigation.popToTop();

  useEffect(() => useLastInvitation.setState({ id: inviteId }), [inviteId]);

  if (codeOf(error) === 'invite_other_address')
    return <OtherAddress inviteId={inviteId} onClose={handleClose} />;
  if (error && !isForNow(error))
    return (
      <MessagePage
        icon={MailX}
        title={t('invitation.unusable')}
        text={codeOf(error).startsWith('invite_') ? describe(error) : t('invitation.cutShort')}
      >
        <Button label={t('common.toOverview')} onPress={handleClose} />
      </MessagePage>
    );
  if (!invitation) return <Unloaded error={error} onRetry={query.refetch} onLeave={handleClose} />;

  const handleEnter = (): void => navigation.replace('Room', { roomId: invitation.roomId });
  if (invitation.status === 'accepted')
    return <Accepted onEnter={handleEnter} onClose={handleClose} />;
  if (invitation.isExpired) return <Expired invitation={invitation} onClose={handleClose} />;
  return (
    <InvitationForm
      key={inviteId}
      invitation={invitation}
      onAccepted={handleEnter}
      onClose={handleClose}
    />
  );
}

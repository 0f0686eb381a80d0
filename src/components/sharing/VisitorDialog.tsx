import type { Access, Invited, VisitorRole } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVisitorText } from '@/hooks/use-visitor-text';
import { changeRole, renew, revoke } from '@/lib/sharing/visitors';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Dialog } from '../ui/dialog';
import { Notice, ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';
import { InvitationLink } from './InvitationLink';
import { RolePicker } from './RolePicker';
import { toast } from './Toasts';

interface Props {
  access: Access;
  roomTitle: string;
  /** How the invitation went, if it was made a moment ago. */
  delivery?: Invited['delivery'];
  onRenewed: (invited: Invited) => void;
  onClose: () => void;
}

export function VisitorDialog({
  access,
  roomTitle,
  delivery,
  onRenewed,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { name, address, state } = useVisitorText()(access);
  const { email, link } = access;
  const hasAccepted = access.status === 'accepted';
  const [isConfirming, setIsConfirming] = useState(false);
  const changing = useMutation({ mutationFn: (role: VisitorRole) => changeRole(access, role) });
  const renewing = useMutation({ mutationFn: () => renew(access), onSuccess: onRenewed });
  const revoking = useMutation({
    mutationFn: () => revoke(access),
    onSuccess() {
      onClose();
      toast(hasAccepted ? t('access.revoked', { name }) : t('access.withdrawn'));
    },
  });
  const ending = hasAccepted ? 'revoke' : 'withdraw';

  // One dialog at a time: a phone cannot stack them.
  if (isConfirming)
    return (
      <Confirm
        question={t(`access.${ending}Question`, { name })}
        consequence={t(`access.${ending}Consequence`)}
        confirmLabel={t(`access.${ending}`)}
        keepLabel={t('access.cancel')}
        busy={revoking.isPending}
        error={revoking.error}
        onConfirm={revoking.mutate}
        onKeep={() => setIsConfirming(false)}
      />
    );
  return (
    <Dialog title={name} onClose={onClose}>
      <Text tone="subtle" aria-live="polite">
        {[address, state].filter(Boolean).join(' · ')}
      </Text>
      {delivery && email && link && <Notice text={t(`access.delivery.${delivery}`, { email })} />}
      {link && <InvitationLink key={link} link={link} email={email} roomTitle={roomTitle} />}
      <RolePicker
        role={changing.isPending ? changing.variables : access.role}
        onChange={role => changing.isPending || changing.mutate(role)}
      />
      <ProblemNotice error={changing.error ?? renewing.error} />
      <View className="gap-3">
        {!hasAccepted && !!(email || access.isExpired) && (
          <Button
            kind={access.isExpired ? 'main' : 'soft'}
            icon={RotateCw}
            label={t('access.renew')}
            busy={renewing.isPending}
            onPress={renewing.mutate}
          />
        )}
        <Button
          kind="caution"
          icon={UserMinus}
          label={t(`access.${ending}`)}
          onPress={() => setIsConfirming(true)}
        />
      </View>
    </Dialog>
  );
}

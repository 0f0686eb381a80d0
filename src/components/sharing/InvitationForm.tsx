import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameField, type Invitation, NAME_MAX_CHARS } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useAudience } from '@/hooks/use-audience';
import { useUser } from '@/hooks/use-user';
import { changeAccount } from '@/lib/api/account';
import { acceptInvitations, declineInvitation, invitationsQuery } from '@/lib/sharing/invitations';

import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Notice, ProblemNotice } from '../ui/notice';
import { Page } from '../ui/page';
import { InfoRow, RowGroup } from '../ui/rows';
import { Heading, Text } from '../ui/text';

const schema = z.object({ displayName: displayNameField });

interface Props {
  invitation: Invitation;
  onAccepted: () => void;
  onClose: () => void;
}

export function InvitationForm({ invitation, onAccepted, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { few } = useAudience();
  const { palaceId, roomId, role, inviterName: name } = invitation;
  const { data: pending = [] } = useQuery(invitationsQuery);
  const others = pending.filter(
    each => each.palaceId === palaceId && each.roomId !== roomId && !each.isExpired,
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: user.displayName },
  });
  const accepting = useMutation({
    async mutationFn({ displayName, also }: { displayName: string; also: Invitation[] }) {
      if (displayName !== user.displayName) await changeAccount({ displayName });
      await acceptInvitations([invitation, ...also]);
    },
  });
  const declining = useMutation({ mutationFn: () => declineInvitation(invitation) });
  const isBusy = accepting.isPending || declining.isPending;
  const accept = (also: Invitation[]) =>
    handleSubmit(
      ({ displayName }) =>
        isBusy || accepting.mutate({ displayName, also }, { onSuccess: onAccepted }),
    );

  const footer = (
    <>
      <ProblemNotice error={accepting.error ?? declining.error} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="soft"
          label={t('invitation.decline')}
          busy={declining.isPending}
          onPress={() => isBusy || declining.mutate(undefined, { onSuccess: onClose })}
          className="grow"
        />
        <Button
          label={t('invitation.accept')}
          busy={accepting.isPending}
          onPress={accept([])}
          className="grow-[2]"
        />
      </View>
    </>
  );
  return (
    <Page onBack={onClose} footer={footer}>
      <View className="gap-2">
        <Heading level={1}>{t('invitation.title')}</Heading>
        <Text size="lead">{t('invitation.from', { name })}</Text>
      </View>
      <RowGroup>
        <InfoRow icon={Landmark} label={invitation.palaceName} detail={t('invitation.palace')} />
        <InfoRow icon={DoorOpen} label={invitation.roomTitle} detail={t('form.room')} />
        <InfoRow
          icon={role === 'viewer' ? Eye : ImagePlus}
          label={t(`role.${role}`)}
          detail={t(`role.you.${role}`)}
        />
      </RowGroup>
      <Field
        control={control}
        name="displayName"
        label={t('create.yourName')}
        hint={t('invitation.nameHint', { name })}
        autoComplete="name"
        maxChars={NAME_MAX_CHARS}
      />
      {others.length > 0 && (
        <Notice text={t('invitation.others', { rooms: few(others.map(each => each.roomTitle)) })}>
          <Button
            kind="plain"
            icon={CheckCheck}
            label={t('invitation.acceptAll')}
            onPress={accept(others)}
          />
        </Notice>
      )}
    </Page>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { emailField, type Invited, type VisitorRole } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { invite } from '@/lib/sharing/visitors';

import { EmailField } from '../account/EmailField';
import { Button } from '../ui/button';
import { ProblemNotice } from '../ui/notice';
import { Section } from '../ui/section';
import { RolePicker } from './RolePicker';

const schema = z.object({ email: emailField });

interface Props {
  roomId: string;
  onInvited: (invited: Invited) => void;
}

export function InviteForm({ roomId, onInvited }: Props): ReactElement {
  const { t } = useTranslation();
  const [role, setRole] = useState<VisitorRole>('viewer');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '' } });
  const mailing = useMutation({
    mutationFn: (email: string) => invite({ roomId, role, email }),
    onSuccess(invited) {
      form.reset();
      onInvited(invited);
    },
  });
  const coding = useMutation({ mutationFn: () => invite({ roomId, role }), onSuccess: onInvited });
  const handleSend = form.handleSubmit(({ email }) => {
    if (coding.isError) coding.reset();
    if (!mailing.isPending) mailing.mutate(email);
  });

  function handleCode(): void {
    if (mailing.isError) mailing.reset();
    coding.mutate();
  }

  return (
    <Section title={t('access.inviteSomeone')}>
      <RolePicker role={role} onChange={setRole} />
      <EmailField
        control={form.control}
        name="email"
        label={t('access.email')}
        autoComplete="off"
        onSubmitEditing={() => handleSend()}
      />
      <ProblemNotice error={mailing.error ?? coding.error} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          icon={Send}
          label={t('access.send')}
          busy={mailing.isPending}
          onPress={handleSend}
          className="grow"
        />
        <Button
          kind="soft"
          icon={QrCode}
          label={t('access.showQr')}
          busy={coding.isPending}
          onPress={handleCode}
          className="grow"
        />
      </View>
    </Section>
  );
}

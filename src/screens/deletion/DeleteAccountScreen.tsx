import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmForm } from '@/components/deletion/ConfirmForm';
import { WhatGoes } from '@/components/deletion/WhatGoes';
import { Button } from '@/components/ui/button';
import { Notice, ProblemNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Unloaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Section } from '@/components/ui/section';
import { useUser } from '@/hooks/use-user';
import { codeOf } from '@/lib/api/problem';
import { clearDevice, deleteAccount, outlookQuery } from '@/lib/deletion/deleting';
import { HOME_PATH } from '@/lib/links';
import type { ScreenProps } from '@/navigation/routes';
import { useFarewell } from '@/stores/farewell';
import { replaceLink } from '@/stores/link';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  // Nothing is kept from an earlier visit, since the counts are what the user decides by.
  const { data: outlook, error, refetch } = useQuery({ ...outlookQuery, gcTime: 0, staleTime: 0 });
  const [leaveToFamily, setLeaveToFamily] = useState(false);
  const deleting = useMutation({
    async mutationFn(confirm: string[]) {
      await deleteAccount(user.id, { confirm, leaveToFamily });
      useFarewell.setState({ isShown: true });
      await clearDevice(user.id);
      replaceLink(HOME_PATH);
    },
    onError: problem => codeOf(problem) === 'invalid_input' && refetch(),
  });
  if (!outlook) return <Unloaded error={error} onRetry={refetch} onLeave={navigation.goBack} />;

  const names = outlook.palaces.map(({ name }) => name);
  return (
    <Page title={t('deletion.title')} onBack={navigation.goBack}>
      <Text bold tone="danger" className="-mt-4">
        {t('deletion.warning')}
      </Text>
      <WhatGoes
        outlook={outlook}
        leaveToFamily={leaveToFamily}
        onLeaveToFamily={setLeaveToFamily}
      />
      {outlook.handedOnPalaces > 0 && <Notice text={t('deletion.handedOn')} />}
      {(names.length > 0 || outlook.contributedMemories > 0) && (
        <Section title={t('deletion.keepCopy')} intro={t('deletion.keepCopyHint')}>
          <Button
            icon={Download}
            label={t('export.title')}
            onPress={() => navigation.navigate('Export')}
          />
        </Section>
      )}
      <ConfirmForm
        key={names.join('\n')}
        asked={names.length ? names : [user.email]}
        isAddress={!names.length}
        busy={deleting.isPending}
        onConfirm={deleting.mutate}
      >
        {codeOf(deleting.error) === 'invalid_input' ? (
          <Notice alarming text={t('deletion.changed')} />
        ) : (
          <ProblemNotice error={deleting.error} />
        )}
      </ConfirmForm>
    </Page>
  );
}

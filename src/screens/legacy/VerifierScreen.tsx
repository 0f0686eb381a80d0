import { useQuery } from '@tanstack/react-query';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Declaration } from '@/components/legacy/Declaration';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { MessagePage, Unloaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useHandoverText } from '@/hooks/use-legacy-text';
import { useUser } from '@/hooks/use-user';
import { codeOf } from '@/lib/api/problem';
import { verificationQuery } from '@/lib/legacy/plans';
import type { ScreenProps } from '@/navigation/routes';

/** While the owner's mail is on its way, which is mostly a second. */
const ASK_AGAIN_MS = 3000;

export function VerifierScreen({ route, navigation }: ScreenProps<'Verifier'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const describe = useHandoverText();
  const { data, error, refetch } = useQuery({
    ...verificationQuery(route.params.planId),
    staleTime: 0,
    refetchInterval: ({ state: { data: plan } }) =>
      plan?.status === 'confirmed' &&
      plan.delivery === 'mail' &&
      !plan.disputeEndsAt &&
      ASK_AGAIN_MS,
  });
  const handleLeave = (): void => navigation.popToTop();

  if (['not_found', 'invalid_input'].includes(codeOf(error)))
    return (
      <MessagePage
        icon={HeartHandshake}
        title={t('verifier.notNamedTitle')}
        text={t('verifier.notNamed', { email })}
      >
        <Button label={t('common.toOverview')} onPress={handleLeave} />
      </MessagePage>
    );
  if (!data) return <Unloaded error={error} onRetry={refetch} onLeave={handleLeave} />;
  const { status, ownerName: name, palaceName: palace } = data;
  const isConfirmed = status === 'confirmed';
  return (
    <Page
      title={t('verifier.title')}
      intro={t('verifier.intro', { name, palace })}
      onBack={navigation.goBack}
    >
      <RowGroup>
        <InfoRow
          icon={isConfirmed ? Hourglass : HeartHandshake}
          label={t(`legacy.status.${status}`)}
          detail={isConfirmed ? describe(data) : t(`verifier.meaning.${status}`, { name })}
        />
      </RowGroup>
      {status === 'active' && <Declaration verification={data} />}
      {isConfirmed && <Text>{t('verifier.afterwards', { name })}</Text>}
    </Page>
  );
}

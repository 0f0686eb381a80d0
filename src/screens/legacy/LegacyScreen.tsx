import { useQuery } from '@tanstack/react-query';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanPage } from '@/components/legacy/PlanPage';
import { Page } from '@/components/ui/page';
import { Row, RowGroup } from '@/components/ui/rows';
import { Unloaded } from '@/components/ui/states';
import { palacesQuery } from '@/lib/api/queries';
import { legacyPlansQuery } from '@/lib/legacy/plans';
import { isOwn } from '@/lib/palace/sites';
import type { ScreenProps } from '@/navigation/routes';

export function LegacyScreen({ route, navigation }: ScreenProps<'Legacy'>): ReactElement {
  const { t } = useTranslation();
  const palaces = useQuery(palacesQuery);
  // The form starts from these, so an old copy could undo a change made on another device.
  const plans = useQuery({ ...legacyPlansQuery, gcTime: 0 });

  if (!palaces.data || !plans.data)
    return (
      <Unloaded
        error={palaces.error ?? plans.error}
        onRetry={() => Promise.all([palaces.refetch(), plans.refetch()])}
        onLeave={() => navigation.popToTop()}
      />
    );
  const own = palaces.data.filter(isOwn);
  const planOf = (id: string) => plans.data.find(({ palaceId }) => palaceId === id);
  const palace = own.length === 1 ? own[0] : own.find(({ id }) => id === route.params?.palaceId);
  if (palace) return <PlanPage key={palace.id} palace={palace} plan={planOf(palace.id)} />;
  return (
    <Page
      title={t('legacy.title')}
      intro={t(own.length ? 'legacy.choosePalace' : 'legacy.noPalace')}
      onBack={navigation.goBack}
    >
      {own.length > 0 && (
        <RowGroup>
          {own.map(({ id, name }) => (
            <Row
              key={id}
              icon={ScrollText}
              label={name}
              detail={t(`legacy.status.${planOf(id)?.status ?? 'none'}`)}
              onPress={() => navigation.push('Legacy', { palaceId: id })}
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}

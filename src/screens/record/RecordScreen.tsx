import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Mic from 'lucide-react-native/icons/mic';
import { lazy, type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MessagePage, Unloaded, Waiting } from '@/components/ui/states';
import { useUser } from '@/hooks/use-user';
import { palacesQuery } from '@/lib/api/queries';

const RecordPage = lazy(async () => ({
  default: (await import('@/components/record/RecordPage')).RecordPage,
}));

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { data, error, refetch } = useQuery(palacesQuery);
  if (!data) return <Unloaded error={error} onRetry={refetch} />;

  const palaces = data.filter(({ ownerId }) => ownerId === user.id);
  if (palaces.length === 0)
    return (
      <MessagePage icon={Mic} title={t('record.noPalaceTitle')} text={t('record.noPalaceText')}>
        <Button
          label={t('common.toOverview')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Palace' })}
        />
      </MessagePage>
    );
  return (
    <Suspense fallback={<Waiting />}>
      <RecordPage palaces={palaces} />
    </Suspense>
  );
}

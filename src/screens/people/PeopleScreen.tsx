import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { lazy, type ReactElement, Suspense, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PalaceChoice, PeopleHeader, type PeopleView } from '@/components/people/PeopleHeader';
import { PeopleList } from '@/components/people/PeopleList';
import { Button } from '@/components/ui/button';
import { Clearance } from '@/components/ui/clearance';
import { MessagePage, Unloaded, Waiting } from '@/components/ui/states';
import { useIsCramped } from '@/hooks/use-layout';
import { useFreshQuery } from '@/hooks/use-people';
import { useUser } from '@/hooks/use-user';
import { palacesQuery } from '@/lib/api/queries';
import { peopleQuery, relationsQuery } from '@/lib/people/queries';

const TreeView = lazy(async () => ({
  default: (await import('@/components/people/TreeView')).TreeView,
}));
const PersonDialog = lazy(async () => ({
  default: (await import('@/components/people/PersonDialog')).PersonDialog,
}));

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const queries = [
    useQuery(palacesQuery),
    useFreshQuery(peopleQuery),
    useFreshQuery(relationsQuery),
  ] as const;
  const [{ data: allPalaces }, { data: everyone }, { data: relations }] = queries;
  const [palaceId, setPalaceId] = useState<string>();
  // Large text on a phone leaves the tree almost no room.
  const [view, setView] = useState<PeopleView>(useIsCramped() ? 'list' : 'tree');
  const [isAdding, setIsAdding] = useState(false);
  const palaces = allPalaces?.filter(({ ownerId }) => ownerId === user.id) ?? [];
  const palace = palaces.find(({ id }) => id === palaceId) ?? palaces.at(0);
  const people = useMemo(
    () => everyone?.filter(each => each.palaceId === palace?.id) ?? [],
    [everyone, palace?.id],
  );
  const handleOpen = useCallback(
    (personId: string) => navigation.dispatch(StackActions.push('Person', { personId })),
    [navigation],
  );

  if (!allPalaces || !everyone || !relations) {
    const failed = queries.find(({ data, error }) => !data && error);
    return (
      <Unloaded error={failed?.error} onRetry={() => queries.forEach(each => each.refetch())} />
    );
  }
  if (!palace)
    return (
      <MessagePage icon={Users} title={t('people.noPalaceTitle')} text={t('people.noPalaceText')}>
        <Button
          label={t('common.toOverview')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Palace' })}
        />
      </MessagePage>
    );

  const choice = { palaces, palace, onPalace: setPalaceId };
  const handleAdd = (): void => setIsAdding(true);
  const header = <PeopleHeader {...choice} view={view} onView={setView} onAdd={handleAdd} />;
  const content =
    view === 'list' ? (
      <PeopleList key={palace.id} people={people} header={header} onOpen={handleOpen} />
    ) : (
      <>
        {header}
        <Suspense fallback={<Waiting />}>
          <TreeView key={palace.id} people={people} relations={relations} onOpen={handleOpen} />
        </Suspense>
        <Clearance />
      </>
    );
  return (
    <>
      {people.length ? (
        <SafeAreaView role="main" edges={['top', 'left', 'right']} className="flex-1 bg-background">
          {/* On iOS the list makes room for the keyboard itself. */}
          <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === 'android'}
            className="flex-1"
          >
            {content}
          </KeyboardAvoidingView>
        </SafeAreaView>
      ) : (
        <MessagePage icon={Users} title={t('people.emptyTitle')} text={t('people.emptyText')}>
          <Button icon={UserPlus} label={t('people.add')} onPress={handleAdd} />
          <PalaceChoice {...choice} />
        </MessagePage>
      )}
      <Suspense>
        {isAdding && (
          <PersonDialog
            palaceId={palace.id}
            people={people}
            onSaved={({ id }) => {
              setIsAdding(false);
              handleOpen(id);
            }}
            onClose={() => setIsAdding(false)}
          />
        )}
      </Suspense>
    </>
  );
}

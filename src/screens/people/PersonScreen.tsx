import type { FoundMemory } from '@palace/domain';
import { StackActions } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoundCard } from '@/components/arranging/FoundCard';
import { ListPage } from '@/components/ui/list-page';
import { PersonActions } from '@/components/people/PersonActions';
import { Portrait } from '@/components/people/Portrait';
import { RelationDialog } from '@/components/people/RelationDialog';
import { Relatives } from '@/components/people/Relatives';
import { ViewSwitch } from '@/components/people/ViewSwitch';
import { PersonInterviews } from '@/components/record/PersonInterviews';
import { Button } from '@/components/ui/button';
import { Notice, useProblemText } from '@/components/ui/notice';
import { Unloaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useFreshQuery, useYearsText } from '@/hooks/use-people';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { ApiProblem } from '@/lib/api/problem';
import { peopleQuery, personMemoriesQuery } from '@/lib/people/queries';
import type { ScreenProps } from '@/navigation/routes';

const PORTRAIT_PX = 120;
const GONE = new ApiProblem('not_found');

interface StatusProps {
  query: UseQueryResult<FoundMemory[]>;
  name: string;
}

/** Why no memories are listed. */
function MemoriesStatus({
  query: { data, error, refetch },
  name,
}: StatusProps): ReactElement | null {
  const { t } = useTranslation();
  const describe = useProblemText();
  if (data?.length) return null;
  if (data || !error)
    return (
      <Text tone="subtle">{data ? t('person.noMemories', { name }) : t('common.loading')}</Text>
    );
  return (
    <Notice alarming text={describe(error)}>
      <Button kind="soft" label={t('common.retry')} onPress={refetch} />
    </Notice>
  );
}

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const { personId } = route.params;
  const user = useUser();
  const yearsOf = useYearsText();
  const [chosen, setChosen] = useState<'memories' | 'family'>();
  const [isRelating, setIsRelating] = useState(false);
  const everyone = useFreshQuery(peopleQuery);
  const memories = useFreshQuery(personMemoriesQuery(personId));
  const person = everyone.data?.find(({ id }) => id === personId);
  const isOwner = useSite(person?.palaceId).site?.palace.ownerId === user.id;

  if (!everyone.data || !person) {
    const error = everyone.isFetching ? null : everyone.error ?? GONE;
    return (
      <Unloaded error={error} onRetry={everyone.refetch} onLeave={() => navigation.popToTop()} />
    );
  }
  const people = everyone.data.filter(({ palaceId }) => palaceId === person.palaceId);
  const years = yearsOf(person);
  const view = chosen ?? (isOwner && !person.memoryCount ? 'family' : 'memories');
  const views = { memories: t('person.memories'), family: t('relation.title') };
  return (
    <>
      <ListPage
        title={person.name}
        onBack={navigation.goBack}
        items={(view === 'memories' && memories.data) || []}
        renderItem={memory => (
          <FoundCard
            memory={memory}
            onPress={() =>
              navigation.dispatch(StackActions.push('Memory', { memoryId: memory.id }))
            }
          />
        )}
        ending={isOwner && <PersonInterviews personId={personId} />}
      >
        {isOwner && (
          <>
            <View className="flex-row flex-wrap items-center gap-4">
              <Portrait person={person} size={PORTRAIT_PX} />
              <View className="min-w-[10rem] flex-1">
                {!!years && (
                  <Text bold size="lead" tone="primary">
                    {years}
                  </Text>
                )}
                {person.memoryCount > 0 && (
                  <Text tone="subtle">{t('count.memories', { count: person.memoryCount })}</Text>
                )}
              </View>
            </View>
            <PersonActions person={person} people={people} onDeleted={navigation.goBack} />
            <View className="border-t border-border pt-4">
              <ViewSwitch label={person.name} views={views} chosen={view} onChoose={setChosen} />
            </View>
          </>
        )}
        {view === 'family' ? (
          <Relatives person={person} people={people} onAdd={() => setIsRelating(true)} />
        ) : (
          <MemoriesStatus query={memories} name={person.name} />
        )}
      </ListPage>
      {/* Outside the page's list: in a browser, a list within a list does not scroll. */}
      {isRelating && (
        <RelationDialog person={person} people={people} onClose={() => setIsRelating(false)} />
      )}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { SEARCH_MAX_CHARS, searchInput } from '@palace/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FoundCard } from '@/components/arranging/FoundCard';
import { ListPage } from '@/components/ui/list-page';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Notice, useProblemText } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useGoToMemory } from '@/hooks/use-go-to-memory';
import { useIsOffline } from '@/hooks/use-offline';
import { searchQuery } from '@/lib/api/arranging';
import type { ScreenProps } from '@/navigation/routes';

const TYPING_PAUSE_MS = 250;

export function FindScreen({ navigation }: ScreenProps<'Find'>): ReactElement {
  const { t } = useTranslation();
  const describe = useProblemText();
  const isOffline = useIsOffline();
  const goToMemory = useGoToMemory();
  const { control } = useForm({
    resolver: zodResolver(searchInput),
    defaultValues: { query: '' },
    mode: 'onChange',
  });
  const typed = useWatch({ control, name: 'query' });
  const [query, setQuery] = useState('');

  useEffect(() => {
    const wanted = typed.length > SEARCH_MAX_CHARS ? '' : typed.trim();
    const timer = setTimeout(() => setQuery(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  // Asked again on coming back, since what was found may have been moved or edited.
  const isFocused = useIsFocused();
  const search = useQuery({
    ...searchQuery(query),
    enabled: !!query && isFocused && !isOffline,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  const { total, memories = [] } = (query && search.data) || {};

  return (
    <ListPage
      title={t('find.title')}
      onBack={navigation.goBack}
      items={memories}
      renderItem={memory => <FoundCard memory={memory} onPress={() => goToMemory(memory)} />}
    >
      <Field
        control={control}
        name="query"
        label={t('find.label')}
        hint={query ? undefined : t('find.hint')}
        maxChars={SEARCH_MAX_CHARS}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
      />
      {isOffline ? (
        <Notice text={t('offline.search')} />
      ) : search.error ? (
        <Notice alarming text={describe(search.error)}>
          <Button kind="soft" label={t('common.retry')} onPress={search.refetch} />
        </Notice>
      ) : (
        <Text role="status" aria-live="polite" tone="subtle">
          {total === undefined && !!query && t('common.loading')}
          {total !== undefined &&
            (total > memories.length
              ? t('find.more', { shown: memories.length, total })
              : t('find.found', { count: total }))}
        </Text>
      )}
    </ListPage>
  );
}

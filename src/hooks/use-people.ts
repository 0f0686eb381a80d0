import type { Person } from '@palace/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Query } from '@/lib/api/queries';

/** Asked again whenever its screen is shown, since any memory may have changed it meanwhile. */
export function useFreshQuery<Data>(query: Query<Data>): UseQueryResult<Data> {
  return useQuery({ ...query, staleTime: 0, enabled: useIsFocused() });
}

type Years = Partial<Pick<Person, 'birthYear' | 'deathYear'>>;

export function useYearsText(): (person: Years) => string {
  const { t } = useTranslation();
  return ({ birthYear, deathYear }) => {
    if (birthYear && deathYear) return `${birthYear} – ${deathYear}`;
    if (birthYear) return t('people.born', { year: birthYear });
    return deathYear ? t('people.died', { year: deathYear }) : '';
  };
}

import type { Person } from '@palace/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useYearsText } from '@/hooks/use-people';
import { findPeople } from '@/lib/people/finding';

import { Clearance } from '../ui/clearance';
import { Field } from '../ui/field';
import { columnOf } from '../ui/page';
import { Text } from '../ui/text';
import { PersonRow } from './PersonRow';

const COLUMN = columnOf();
/** Fewer than this are seen at a glance. */
const SEARCH_FROM_PEOPLE = 8;

interface Props {
  people: Person[];
  header: ReactElement;
  onOpen: (personId: string) => void;
}

export function PeopleList({ people, header, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const yearsOf = useYearsText();
  const { control } = useForm({ defaultValues: { sought: '' } });
  const typed = useWatch({ control, name: 'sought' });
  return (
    <FlatList
      data={findPeople(people, typed)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      ListHeaderComponent={
        <>
          {header}
          {(people.length >= SEARCH_FROM_PEOPLE || !!typed) && (
            <View className={`${COLUMN} pb-4`}>
              <Field
                control={control}
                name="sought"
                label={t('people.find')}
                autoCorrect={false}
                autoComplete="off"
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <Text role="status" tone="subtle" className={COLUMN}>
          {t('people.nobodyFound')}
        </Text>
      }
      ListFooterComponent={<Clearance />}
      renderItem={({ item }) => (
        <View className={`${COLUMN} pb-2`}>
          <View className="rounded-card border border-border bg-card p-1">
            <PersonRow
              leadsOn
              person={item}
              details={[
                yearsOf(item),
                item.memoryCount ? t('count.memories', { count: item.memoryCount }) : '',
              ]}
              onPress={() => onOpen(item.id)}
            />
          </View>
        </View>
      )}
    />
  );
}

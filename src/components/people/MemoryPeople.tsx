import type { NamedPerson } from '@palace/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/text';
import { PersonChip } from './PersonChip';

interface Props {
  people: NamedPerson[];
  /** A name that was added to a waiting memory has no page yet. */
  isWaiting: boolean;
}

export function MemoryPeople({ people, isWaiting }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!people.length) return null;
  if (isWaiting) return <Text bold>{people.map(({ name }) => name).join(', ')}</Text>;
  return (
    <View className="flex-row flex-wrap gap-2">
      {people.map(({ id, name }) => (
        <PersonChip
          key={id}
          name={name}
          action={t('people.open', { name })}
          icon={ChevronRight}
          onPress={() => navigation.dispatch(StackActions.push('Person', { personId: id }))}
        />
      ))}
    </View>
  );
}

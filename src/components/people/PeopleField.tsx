import { type NamedPerson, type Tags, TAGS_MAX_PEOPLE } from '@palace/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreshQuery } from '@/hooks/use-people';
import { peopleQuery } from '@/lib/people/queries';
import { peopleIn } from '@/lib/people/tags';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { PersonChip } from './PersonChip';
import { PersonPicker } from './PersonPicker';

interface Props {
  palaceId: string;
  value: Tags;
  /** Those already in the memory, whose names are then known even with no list at hand. */
  known?: NamedPerson[];
  onChange: (tags: Tags) => void;
}

/** Needs no network: it picks from the cached list, and a new name travels with the memory. */
export function PeopleField({ palaceId, value, known, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { data: everyone = [] } = useFreshQuery(peopleQuery);
  const { personIds, newPeople } = value;
  const chosen = peopleIn(value, known);
  const listed = everyone.filter(person => person.palaceId === palaceId);
  const unlisted = chosen.filter(({ id }) => !listed.some(person => person.id === id));

  function handlePick(person: NamedPerson, isNew: boolean): void {
    setIsPicking(false);
    onChange(
      isNew
        ? { personIds, newPeople: [...newPeople, person] }
        : { personIds: [...personIds, person.id], newPeople },
    );
  }

  const handleRemove = (id: string): void =>
    onChange({
      personIds: personIds.filter(each => each !== id),
      newPeople: newPeople.filter(each => each.id !== id),
    });

  return (
    <View className="gap-2">
      <Text bold>{t('people.inMemory')}</Text>
      {chosen.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chosen.map(({ id, name }) => (
            <PersonChip
              key={id}
              name={name}
              action={t('people.untag', { name })}
              icon={X}
              onPress={() => handleRemove(id)}
            />
          ))}
        </View>
      )}
      {chosen.length < TAGS_MAX_PEOPLE && (
        <Button
          kind="soft"
          icon={UserPlus}
          label={t('people.add')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PersonPicker
          title={t('people.inMemory')}
          people={[...listed, ...unlisted]}
          chosenIds={chosen.map(({ id }) => id)}
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

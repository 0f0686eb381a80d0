import { zodResolver } from '@hookform/resolvers/zod';
import {
  displayNameField,
  NAME_MAX_CHARS,
  type NamedPerson,
  type Person,
  personNameField,
} from '@palace/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import uuid from 'react-native-uuid';
import { z } from 'zod';

import { useIsCramped } from '@/hooks/use-layout';
import { useYearsText } from '@/hooks/use-people';
import { bearsName, findPeople } from '@/lib/people/finding';

import { Dialog } from '../ui/dialog';
import { Field } from '../ui/field';
import { Row } from '../ui/rows';
import { PersonRow } from './PersonRow';

interface Props {
  title: string;
  people: (NamedPerson & Partial<Person>)[];
  /** These are listed only when they are looked for, so that nobody is added twice. */
  chosenIds: string[];
  status?: ReactNode;
  onPick: (person: NamedPerson, isNew: boolean) => void;
  onClose: () => void;
}

/** Picks one person, or takes a name that nobody has yet. */
export function PersonPicker(props: Props): ReactElement {
  const { title, people, chosenIds, status, onPick, onClose } = props;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const yearsOf = useYearsText();
  const { control } = useForm({
    resolver: zodResolver(z.object({ name: displayNameField })),
    defaultValues: { name: '' },
    mode: 'onChange',
  });
  const typed = useWatch({ control, name: 'name' });
  const isChosen = ({ id }: NamedPerson): boolean => chosenIds.includes(id);
  const hasOthers = !people.every(isChosen);
  const found = findPeople(people, typed).filter(each => typed.trim() || !isChosen(each));
  const namesakes = found.filter(each => bearsName(each, typed));
  const newName = namesakes.length ? undefined : personNameField.safeParse(typed).data;

  const handleAdd = (name: string): void => onPick({ id: uuid.v4(), name }, true);
  const handlePick = ({ id, name }: NamedPerson): void =>
    chosenIds.includes(id) ? onClose() : onPick({ id, name }, false);

  /** Enter never guesses: a part of a name may be meant for someone listed, or be a new name. */
  function handleEnter(): void {
    if (namesakes.length === 1) handlePick(namesakes[0]);
    else if (newName && !found.length) handleAdd(newName);
  }

  return (
    <Dialog holdsList title={title} onClose={onClose}>
      <View className="gap-3 px-5 pb-2">
        <Field
          control={control}
          name="name"
          label={t('people.name')}
          hint={isCramped ? undefined : t(hasOthers ? 'people.pickHint' : 'people.firstHint')}
          maxChars={NAME_MAX_CHARS}
          autoFocus={!hasOthers}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={handleEnter}
        />
        {status}
      </View>
      <View className="h-[26rem] shrink">
        <FlatList
          data={found}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-3 pb-3"
          renderItem={({ item }) => (
            <PersonRow
              person={item}
              details={[isChosen(item) ? t('people.alreadyChosen') : yearsOf(item)]}
              onPress={() => handlePick(item)}
            />
          )}
        />
        {!!newName && (
          <View className={found.length ? 'border-t border-border p-2' : 'absolute inset-x-2'}>
            <Row
              icon={UserPlus}
              label={t('people.addNamed', { name: newName })}
              detail={t('people.isNew')}
              onPress={() => handleAdd(newName)}
            />
          </View>
        )}
      </View>
    </Dialog>
  );
}

import type { Person } from '@palace/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreshQuery } from '@/hooks/use-people';
import { deleteRelation } from '@/lib/people/changes';
import { relationsQuery } from '@/lib/people/queries';
import { type Relative, relativesOf } from '@/lib/people/relatives';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { ProblemNotice } from '../ui/notice';
import { RowGroup } from '../ui/rows';
import { PersonRow } from './PersonRow';

interface Props {
  person: Person;
  people: Person[];
  onAdd: () => void;
}

export function Relatives({ person, people, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: relations, error } = useFreshQuery(relationsQuery);
  const [doomed, setDoomed] = useState<Relative>();
  const removing = useMutation({
    mutationFn: deleteRelation,
    onSuccess: () => setDoomed(undefined),
  });
  const relatives = relativesOf(person.id, people, relations ?? []);

  function handleRemove(relative: Relative): void {
    removing.reset();
    setDoomed(relative);
  }

  return (
    <View className="gap-3">
      {!relations && <ProblemNotice error={error} />}
      {relatives.length > 0 && (
        <RowGroup>
          {relatives.map(each => (
            <View key={each.relationId} className="flex-row items-center">
              <PersonRow
                person={each.person}
                details={[t(`relation.kind.${each.kind}`)]}
                onPress={() =>
                  navigation.dispatch(StackActions.push('Person', { personId: each.person.id }))
                }
              />
              <Button
                kind="plain"
                iconOnly
                icon={X}
                label={t('relation.remove', { name: each.person.name })}
                onPress={() => handleRemove(each)}
              />
            </View>
          ))}
        </RowGroup>
      )}
      <Button kind="soft" icon={UserPlus} label={t('relation.add')} onPress={onAdd} />
      {doomed && (
        <Confirm
          question={t('relation.removeQuestion', { name: doomed.person.name })}
          consequence={t('relation.removeConsequence')}
          confirmLabel={t('relation.removeConfirm')}
          keepLabel={t('common.keep')}
          busy={removing.isPending}
          error={removing.error}
          onConfirm={() => removing.mutate(doomed.relationId)}
          onKeep={() => setDoomed(undefined)}
        />
      )}
    </View>
  );
}

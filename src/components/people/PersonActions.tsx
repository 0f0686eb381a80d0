import type { Person } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deletePerson } from '@/lib/people/changes';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { PersonDialog } from './PersonDialog';

interface Props {
  person: Person;
  people: Person[];
  onDeleted: () => void;
}

export function PersonActions({ person, people, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const [task, setTask] = useState<'edit' | 'delete'>();
  const deleting = useMutation({ mutationFn: deletePerson, onSuccess: onDeleted });

  function handleClose(): void {
    deleting.reset();
    setTask(undefined);
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        kind="soft"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => setTask('edit')}
        className="grow"
      />
      <Button
        kind="caution"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setTask('delete')}
        className="grow"
      />
      {task === 'edit' && (
        <PersonDialog
          palaceId={person.palaceId}
          person={person}
          people={people}
          onSaved={handleClose}
          onClose={handleClose}
        />
      )}
      {task === 'delete' && (
        <Confirm
          question={t('person.deleteQuestion', { name: person.name })}
          consequence={t('person.deleteConsequence')}
          confirmLabel={t('person.deleteConfirm')}
          keepLabel={t('person.keep')}
          busy={deleting.isPending}
          error={deleting.error}
          onConfirm={() => deleting.mutate(person.id)}
          onKeep={handleClose}
        />
      )}
    </View>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addPeople } from '@/lib/api/arranging';
import { NO_TAGS } from '@/lib/people/tags';

import { PeopleField } from '../people/PeopleField';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Notice, ProblemNotice } from '../ui/notice';
import type { SelectionProps } from './selection';

export function PeopleDialog({
  palaceId,
  memoryIds,
  busy,
  error,
  onRun,
  onClose,
}: SelectionProps & { palaceId: string }): ReactElement {
  const { t } = useTranslation();
  const [tags, setTags] = useState(NO_TAGS);
  const [wasPressed, setWasPressed] = useState(false);
  const isEmpty = !tags.personIds.length && !tags.newPeople.length;

  function handleAdd(): void {
    setWasPressed(true);
    if (!isEmpty) onRun(() => addPeople({ memoryIds, ...tags }), t('selection.tagged'));
  }

  return (
    <Dialog
      title={t('selection.peopleTitle', { count: memoryIds.length })}
      onClose={onClose}
      footer={<Button label={t('selection.addPeople')} busy={busy} onPress={handleAdd} />}
    >
      <PeopleField palaceId={palaceId} value={tags} onChange={setTags} />
      {wasPressed && isEmpty && <Notice alarming text={t('selection.nobody')} />}
      <ProblemNotice error={error} />
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { NAME_MAX_CHARS, type Person } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import uuid from 'react-native-uuid';
import type { z } from 'zod';

import { usePicking } from '@/hooks/use-picking';
import { codeOf } from '@/lib/api/problem';
import { type NewPortrait, savePerson } from '@/lib/people/changes';
import { bearsName } from '@/lib/people/finding';
import { personDraftOf, personDraftSchema } from '@/lib/people/person-draft';

import { UpgradePrompt } from '../billing/UpgradePrompt';
import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Dialog } from '../ui/dialog';
import { Field } from '../ui/field';
import { Notice, ProblemNotice } from '../ui/notice';
import { Portrait } from './Portrait';

const PORTRAIT_PX = 96;

interface Props {
  palaceId: string;
  /** With none, it adds one. */
  person?: Person;
  /** Everyone in this palace. */
  people: Person[];
  onSaved: (person: Person) => void;
  onClose: () => void;
}

export function PersonDialog({ palaceId, person, people, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => person?.id ?? uuid.v4());
  const [portrait, setPortrait] = useState<NewPortrait | null>();
  const [isLeaving, setIsLeaving] = useState(false);
  const { picking, trouble } = usePicking(false, ([file]) =>
    setPortrait({ file, requestId: uuid.v4() }),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(personDraftSchema),
    defaultValues: personDraftOf(person),
  });
  const saving = useMutation({
    mutationFn: (text: z.output<typeof personDraftSchema>) =>
      savePerson({ ...text, id, palaceId }, !person, portrait),
    onSuccess: onSaved,
  });
  const handleSave = handleSubmit(text => saving.isPending || saving.mutate(text));
  const name = useWatch({ control, name: 'name' });
  const hasNamesake = people.some(each => each.id !== id && bearsName(each, name));
  const isChanged = formState.isDirty || portrait !== undefined;
  const hadPortrait = !!person?.portraitPath;
  const year = { control, inputMode: 'numeric', autoComplete: 'off' } as const;

  if (isLeaving)
    return (
      <Confirm
        question={t('form.leaveQuestion')}
        consequence={t('person.leaveConsequence')}
        confirmLabel={t('form.leave')}
        keepLabel={t('form.stay')}
        onConfirm={onClose}
        onKeep={() => setIsLeaving(false)}
      />
    );
  const footer = (
    <>
      {codeOf(saving.error) === 'quota_exceeded' ? (
        <UpgradePrompt palaceId={palaceId} onUpgraded={handleSave} />
      ) : (
        <ProblemNotice error={saving.error} />
      )}
      <Button label={t('common.save')} busy={saving.isPending} onPress={handleSave} />
    </>
  );
  return (
    <Dialog
      title={t(person ? 'person.editTitle' : 'people.add')}
      footer={footer}
      onClose={() => (isChanged ? setIsLeaving(true) : onClose())}
    >
      <Field
        control={control}
        name="name"
        label={t('people.name')}
        hint={hasNamesake ? t('person.namesake') : undefined}
        maxChars={NAME_MAX_CHARS}
        autoFocus={!person}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <Field {...year} name="birthYear" label={t('person.birthYear')} />
      <Field
        {...year}
        name="deathYear"
        label={t('person.deathYear')}
        hint={t('person.yearsHint')}
      />
      <View className="flex-row flex-wrap items-center gap-4">
        <Portrait
          person={portrait === undefined ? person : undefined}
          uri={portrait?.file.uri}
          size={PORTRAIT_PX}
        />
        <View className="max-w-full grow gap-1">
          <Button kind="soft" label={t('person.choosePortrait')} {...picking('photo', 'library')} />
          {(portrait === undefined ? hadPortrait : !!portrait) && (
            <Button
              kind="plain"
              label={t('person.removePortrait')}
              onPress={() => setPortrait(hadPortrait ? null : undefined)}
            />
          )}
        </View>
      </View>
      {trouble}
      {hadPortrait && portrait !== undefined && <Notice text={t('person.portraitGoes')} />}
    </Dialog>
  );
}

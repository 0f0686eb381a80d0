import {
  DISPLAY_FORMS,
  type NamedPerson,
  parseTypedDate,
  STORY_MAX_CHARS,
  TITLE_MAX_CHARS,
} from '@palace/domain';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { useIsCramped, useIsWide } from '@/hooks/use-layout';
import type { Draft, DraftDetails } from '@/lib/memory/draft';
import { formatCalendarText } from '@/lib/text/format';

import { PeopleField } from '../people/PeopleField';
import { Choice } from '../ui/choice';
import { Field } from '../ui/field';
import { Grid } from '../ui/grid';
import { Icon } from '../ui/icon';
import { RowGroup, SwitchRow } from '../ui/rows';
import { Text } from '../ui/text';
import { FormSample } from './FormSample';

interface Props {
  control: Control<Draft, unknown, DraftDetails>;
  /** What a blank date means here. */
  dateHint: string;
}

/** Says how the date was understood, so that a misreading is seen before it is saved. */
export function DateField({ control, dateHint }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const typed = parseTypedDate(useWatch({ control, name: 'dateValue' }), locale);
  const hint =
    'value' in typed
      ? t('form.dateReading', { date: formatCalendarText(typed.value, locale) })
      : dateHint;
  return (
    <Field
      control={control}
      name="dateValue"
      label={t('form.date')}
      hint={hint}
      autoCorrect={false}
    />
  );
}

interface FieldsProps extends Props {
  palaceId: string;
  /** Those in the memory that is being edited. */
  people?: NamedPerson[];
  voice: ReactNode;
  /** Fills its parent, to show the memory in each form. */
  thumbnail: ReactNode;
}

export function DraftFields(props: FieldsProps): ReactElement {
  const { control, dateHint, palaceId, people, voice, thumbnail } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const phoneColumns = useIsCramped() ? 1 : 2;
  const form = useController({ control, name: 'displayForm' }).field;
  const inCorridor = useController({ control, name: 'inCorridor' }).field;
  const personIds = useController({ control, name: 'personIds' }).field;
  const newPeople = useController({ control, name: 'newPeople' }).field;
  return (
    <>
      <Field control={control} name="title" label={t('form.title')} maxChars={TITLE_MAX_CHARS} />
      <Field
        control={control}
        name="story"
        label={t('form.story')}
        placeholder={t('form.storyHint')}
        maxChars={STORY_MAX_CHARS}
        multiline
      />
      {voice}
      <DateField control={control} dateHint={dateHint} />
      <PeopleField
        palaceId={palaceId}
        known={people}
        value={{ personIds: personIds.value, newPeople: newPeople.value }}
        onChange={tags => {
          personIds.onChange(tags.personIds);
          newPeople.onChange(tags.newPeople);
        }}
      />
      <View className="gap-2">
        <Text bold>{t('form.shownAs')}</Text>
        <Grid role="radiogroup" aria-label={t('form.shownAs')} columns={isWide ? 4 : phoneColumns}>
          {DISPLAY_FORMS.map(each => (
            <Choice
              key={each}
              label={t(`displayForm.${each}`)}
              chosen={each === form.value}
              onChoose={() => form.onChange(each)}
              className="grow items-center gap-2 px-1 py-3"
            >
              <FormSample form={each}>
                <Icon of={Image} tone="subtle" />
                {thumbnail}
              </FormSample>
              <Text size="label" bold={each === form.value} className="max-w-full text-center">
                {t(`displayForm.${each}`)}
              </Text>
            </Choice>
          ))}
        </Grid>
      </View>
      <RowGroup>
        <SwitchRow
          label={t('form.inCorridor')}
          detail={t('form.inCorridorHint')}
          on={inCorridor.value}
          onChange={inCorridor.onChange}
        />
      </RowGroup>
    </>
  );
}

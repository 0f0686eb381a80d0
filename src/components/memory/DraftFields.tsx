import { DISPLAY_FORMS, parseTypedDate, STORY_MAX_CHARS, TITLE_MAX_CHARS } from '@palace/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Image from 'lucide-react-native/icons/image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { useIsCramped, useIsWide } from '@/hooks/use-layout';
import type { Draft, DraftDetails } from '@/lib/memory/draft';
import { formatCalendarText } from '@/lib/text/format';

import { Choice } from '../ui/choice';
import { Field } from '../ui/field';
import { Grid } from '../ui/grid';
import { Icon } from '../ui/icon';
import { RowGroup, SwitchRow } from '../ui/rows';
import { Text } from '../ui/text';

const FORM_ICONS = { frame: Image, album: BookOpen, screen: TvMinimal, orb: Sparkles };

interface Props {
  control: Control<Draft, unknown, DraftDetails>;
  /** What a blank date means here. */
  dateHint: string;
}

/** Says how the date was understood, so that a misreading is seen before it is saved. */
function DateField({ control, dateHint }: Props): ReactElement {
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

export function DraftFields({ control, dateHint }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const phoneColumns = useIsCramped() ? 1 : 2;
  const form = useController({ control, name: 'displayForm' }).field;
  const inCorridor = useController({ control, name: 'inCorridor' }).field;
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
      <DateField control={control} dateHint={dateHint} />
      <View className="gap-2">
        <Text bold>{t('form.shownAs')}</Text>
        <Grid role="radiogroup" aria-label={t('form.shownAs')} columns={isWide ? 4 : phoneColumns}>
          {DISPLAY_FORMS.map(each => (
            <Choice
              key={each}
              label={t(`displayForm.${each}`)}
              chosen={each === form.value}
              onChoose={() => form.onChange(each)}
              className="grow items-center gap-1 px-1 py-3"
            >
              <Icon
                of={FORM_ICONS[each]}
                tone={each === form.value ? 'primary' : 'subtle'}
                size={32}
              />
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

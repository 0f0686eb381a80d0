import type { Answer } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function NoteList({
  answers,
}: {
  answers: Pick<Answer, 'position' | 'question' | 'note'>[];
}): ReactElement | null {
  const { t } = useTranslation();
  const noted = answers.filter(({ note }) => note.trim());
  if (noted.length === 0) return null;
  return (
    <Section title={t('finish.notes')} intro={t('finish.notesArePrivate')}>
      {noted.map(({ position, question, note }) => (
        <View key={position}>
          <Text bold>{question}</Text>
          <Text selectable>{note}</Text>
        </View>
      ))}
    </Section>
  );
}

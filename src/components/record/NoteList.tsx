import type { Answer } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading, Text } from '../ui/text';

export function NoteList({
  answers,
}: {
  answers: Pick<Answer, 'position' | 'question' | 'note'>[];
}): ReactElement | null {
  const { t } = useTranslation();
  const noted = answers.filter(({ note }) => note.trim());
  if (noted.length === 0) return null;
  return (
    <View className="gap-3">
      <View>
        <Heading level={2}>{t('finish.notes')}</Heading>
        <Text tone="subtle">{t('finish.notesArePrivate')}</Text>
      </View>
      {noted.map(({ position, question, note }) => (
        <View key={position}>
          <Text bold>{question}</Text>
          <Text selectable>{note}</Text>
        </View>
      ))}
    </View>
  );
}

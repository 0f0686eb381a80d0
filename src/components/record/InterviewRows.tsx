import type { InterviewSummary, InterviewTopic } from '@palace/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Hammer from 'lucide-react-native/icons/hammer';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import { formatDay } from '@/lib/text/format';

import { Row, RowGroup } from '../ui/rows';
import { Section } from '../ui/section';

export const TOPIC_ICONS: Record<InterviewTopic, LucideIcon> = {
  childhood: Sprout,
  work: Hammer,
  love: Heart,
  advice: Lightbulb,
};

export function useInterviewTitle(): (interview: InterviewSummary) => string {
  const { t } = useTranslation();
  return ({ personName, topic }) => t(`topicTitle.${topic}`, { name: personName });
}

interface Props {
  title?: string;
  interviews: InterviewSummary[];
}

/** An unfinished one is resumed, and a finished one leads to its memory. */
export function InterviewRows({ title, interviews }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const titleOf = useInterviewTitle();
  if (interviews.length === 0) return null;

  const handleOpen = ({ id, memoryId }: InterviewSummary): void =>
    memoryId
      ? navigation.dispatch(StackActions.push('Memory', { memoryId }))
      : navigation.navigate('Interview', { interviewId: id });

  const detailOf = ({ status, answeredCount, createdAt }: InterviewSummary): string =>
    [
      status === 'done' ? formatDay(createdAt, locale) : t('record.resume'),
      t('record.answers', { count: answeredCount }),
    ].join(' · ');

  const rows = (
    <RowGroup>
      {interviews.map(each => (
        <Row
          key={each.id}
          icon={TOPIC_ICONS[each.topic]}
          label={titleOf(each)}
          detail={detailOf(each)}
          onPress={() => handleOpen(each)}
        />
      ))}
    </RowGroup>
  );
  return title ? <Section title={title}>{rows}</Section> : rows;
}

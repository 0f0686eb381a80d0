import {
  INTERVIEW_TOPICS,
  type InterviewSummary,
  type InterviewTopic,
  type NamedPerson,
} from '@palace/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Mic from 'lucide-react-native/icons/mic';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { useIsCramped } from '@/hooks/use-layout';
import { useFreshQuery } from '@/hooks/use-people';
import { savePerson } from '@/lib/people/changes';
import { peopleQuery } from '@/lib/people/queries';
import { beginInterview } from '@/lib/record/actions';

import { PersonPicker } from '../people/PersonPicker';
import { Button } from '../ui/button';
import { Choice } from '../ui/choice';
import { Grid } from '../ui/grid';
import { Icon } from '../ui/icon';
import { ProblemNotice } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

import { TOPIC_ICONS } from './InterviewRows';

interface Plan {
  /** New with each choice, so that a second try makes no second interview. */
  id: string;
  topic: InterviewTopic;
  person?: NamedPerson & { isNew: boolean };
}

interface Props {
  palaceId: string;
  unfinished: InterviewSummary[];
}

export function NewInterview({ palaceId, unfinished }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const people = useFreshQuery(peopleQuery).data?.filter(each => each.palaceId === palaceId) ?? [];
  const [plan, setPlan] = useState<Plan>(() => ({ id: uuid.v4(), topic: 'childhood' }));
  const [picking, setPicking] = useState<'only' | 'thenBegin'>();

  const begunLike = ({ person, topic }: Plan): InterviewSummary | undefined =>
    unfinished.find(each => each.personId === person?.id && each.topic === topic);

  const beginning = useMutation({
    async mutationFn(chosen: Required<Plan>) {
      const { id, topic, person } = chosen;
      if (person.isNew) await savePerson({ id: person.id, palaceId, name: person.name }, true);
      return begunLike(chosen) ?? beginInterview({ id, personId: person.id, topic });
    },
    onSuccess({ id }) {
      setPlan({ id: uuid.v4(), topic: plan.topic });
      navigation.navigate('Interview', { interviewId: id });
    },
  });

  function handlePick(named: NamedPerson, isNew: boolean): void {
    const chosen = { ...plan, id: uuid.v4(), person: { ...named, isNew } };
    setPlan(chosen);
    setPicking(undefined);
    if (picking === 'thenBegin') beginning.mutate(chosen);
  }

  const { person } = plan;
  return (
    <Section title={t('record.new')}>
      <RowGroup>
        <Row
          icon={UserRound}
          label={t('record.who')}
          detail={person?.name ?? t('record.choosePerson')}
          onPress={() => setPicking('only')}
        />
      </RowGroup>
      <Grid role="radiogroup" aria-label={t('record.about')} columns={isCramped ? 1 : 2}>
        {INTERVIEW_TOPICS.map(topic => (
          <Choice
            key={topic}
            label={t(`topic.${topic}`)}
            chosen={topic === plan.topic}
            onChoose={() => setPlan({ ...plan, id: uuid.v4(), topic })}
            className="grow items-center gap-1 p-3"
          >
            <Icon of={TOPIC_ICONS[topic]} tone="primary" size={32} />
            <Text bold size="lead" className="text-center">
              {t(`topic.${topic}`)}
            </Text>
          </Choice>
        ))}
      </Grid>
      <ProblemNotice error={beginning.error} />
      <Button
        icon={Mic}
        label={t(begunLike(plan) ? 'record.goOn' : 'record.begin')}
        busy={beginning.isPending}
        onPress={() => (person ? beginning.mutate({ ...plan, person }) : setPicking('thenBegin'))}
      />
      {picking && (
        <PersonPicker
          title={t('record.who')}
          people={people}
          chosenIds={[]}
          onPick={handlePick}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Section>
  );
}

import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishPage } from '@/components/record/FinishPage';
import { QuestionPage } from '@/components/record/QuestionPage';
import { Button } from '@/components/ui/button';
import { MessagePage, Unloaded, Waiting } from '@/components/ui/states';
import { useKeptDraft } from '@/hooks/use-kept-draft';
import { useLocale } from '@/hooks/use-language';
import { useSite } from '@/hooks/use-site';
import { useUnsent } from '@/hooks/use-unsent';
import { interviewQuery, questionsQuery } from '@/lib/record/queries';
import { resumePosition, stepsOf } from '@/lib/record/steps';
import type { ScreenProps } from '@/navigation/routes';
import { showOnWall } from '@/navigation/walk-routes';

/** The title and story are read back from the device each time that it opens. */
function Finishing(
  props: Omit<ComponentProps<typeof FinishPage>, 'kept' | 'palace'>,
): ReactElement {
  const kept = useKeptDraft(props.interview.id);
  const { site, error, refetch } = useSite(props.interview.palaceId);
  if (!site) return <Unloaded error={error} onRetry={refetch} />;
  return kept === undefined ? (
    <Waiting />
  ) : (
    <FinishPage {...props} palace={site.palace} kept={kept} />
  );
}

export function InterviewScreen({ route, navigation }: ScreenProps<'Interview'>): ReactElement {
  const { t } = useTranslation();
  const { interviewId } = route.params;
  const loading = useQuery({ ...interviewQuery(interviewId), refetchOnMount: 'always' });
  const questions = useQuery({ ...questionsQuery(useLocale()), staleTime: Infinity });
  const unsent = useUnsent(interviewId);
  const [position, setPosition] = useState<number>();
  const [isFinishing, setIsFinishing] = useState(false);
  const interview = loading.data;

  if (!interview || !questions.data || !unsent) {
    const failed = interview ? questions : loading;
    return (
      <Unloaded
        error={failed.error}
        onRetry={failed.refetch}
        onLeave={() => navigation.popToTop()}
      />
    );
  }

  const { memoryId } = interview;
  if (memoryId && !isFinishing)
    return (
      <MessagePage icon={Check} title={t('finish.doneTitle')} text={t('finish.doneText')}>
        <Button
          label={t('finish.open')}
          onPress={() => navigation.replace('Memory', { memoryId })}
        />
      </MessagePage>
    );

  const steps = stepsOf(interview, questions.data[interview.topic], unsent);
  // Chosen once, so that the question never changes under the reader.
  if (position === undefined) setPosition(resumePosition(steps));
  const step = steps.find(each => each.position === position);
  if (!step) return <Waiting />;

  function handleLeave(): void {
    if (navigation.getState().routes.some(({ name }) => name === 'Person')) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Record' });
  }

  if (isFinishing)
    return (
      <Finishing
        interview={interview}
        steps={steps}
        onBack={() => setIsFinishing(false)}
        onSaved={({ id, roomId }) =>
          navigation.dispatch(showOnWall(id, roomId, navigation.getState()))
        }
      />
    );
  return (
    <QuestionPage
      key={position}
      interview={interview}
      steps={steps}
      step={step}
      onMove={setPosition}
      onFinish={() => setIsFinishing(true)}
      onLeave={handleLeave}
    />
  );
}

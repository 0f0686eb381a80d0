import { zodResolver } from '@hookform/resolvers/zod';
import {
  type FinishInput,
  finishInput,
  type Interview,
  type Memory,
  type Palace,
  type Room,
  STORY_MAX_CHARS,
  TITLE_MAX_CHARS,
} from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/hooks/use-user';
import { codeOf } from '@/lib/api/problem';
import { forgetDraft, keepDraft, type KeptDraft } from '@/lib/memory/kept-drafts';
import { finishInterview } from '@/lib/record/actions';
import { isAnswered, type Step } from '@/lib/record/steps';

import { RoomPicker } from '../arranging/RoomPicker';
import { SaveProblem } from '../memory/SaveProblem';
import { Audience } from '../sharing/Audience';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Row, RowGroup } from '../ui/rows';

import { useInterviewTitle } from './InterviewRows';
import { NoteList } from './NoteList';
import { StoryDrafter } from './StoryDrafter';
import { UnsentAnswers } from './UnsentAnswers';

const wordsInput = finishInput.pick({ title: true, story: true });

interface Props {
  interview: Interview;
  palace: Palace;
  steps: Step[];
  kept: KeptDraft | null;
  onBack: () => void;
  onSaved: (memory: Memory) => void;
}

export function FinishPage({
  interview,
  palace,
  steps,
  kept,
  onBack,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id: userId, plan } = useUser();
  const { id } = interview;
  // No room is chosen for the user, since some have visitors.
  const [room, setRoom] = useState<Room>();
  const [isChoosing, setIsChoosing] = useState(false);
  const suggested = useInterviewTitle()(interview);
  const { control, handleSubmit, getValues, setValue, subscribe } = useForm({
    resolver: zodResolver(wordsInput),
    defaultValues: { title: kept?.fields?.title ?? suggested, story: kept?.fields?.story ?? '' },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => keepDraft(userId, id, { fields: { ...values } }),
      }),
    [subscribe, userId, id],
  );

  const saving = useMutation({
    mutationFn: (input: FinishInput) => finishInterview(id, input),
    onSuccess: () => forgetDraft(userId, id),
  });
  const handleSave = handleSubmit(words =>
    room
      ? saving.mutate({ ...words, roomId: room.id }, { onSuccess: onSaved })
      : setIsChoosing(true),
  );

  const count = steps.filter(isAnswered).length;
  if (count === 0)
    return (
      <Page title={t('finish.title')} onBack={onBack}>
        <Notice text={t('finish.nothingYet')} />
      </Page>
    );

  // An answer that waits for storage says so itself.
  const isToldAlready = codeOf(saving.error) === 'quota_exceeded' && steps.some(step => step.take);
  const footer = (
    <>
      {isToldAlready ? (
        <Notice alarming text={t('plan.tooLittle')} />
      ) : (
        <SaveProblem error={saving.error} palaceId={palace.id} onRetry={handleSave} />
      )}
      <Button label={t('finish.save')} busy={saving.isPending} onPress={handleSave} />
    </>
  );
  return (
    <Page title={t('finish.title')} intro={t('finish.intro')} onBack={onBack} footer={footer}>
      <UnsentAnswers interviewId={id} />
      <Field control={control} name="title" label={t('form.title')} maxChars={TITLE_MAX_CHARS} />
      <View className="gap-3">
        <RowGroup>
          <Row
            icon={DoorOpen}
            label={t('form.room')}
            detail={room?.title ?? t('form.chooseRoom')}
            onPress={() => setIsChoosing(true)}
          />
        </RowGroup>
        {room && <Audience room={room} />}
      </View>
      <View className="gap-3">
        <Field
          control={control}
          name="story"
          label={t('form.story')}
          placeholder={t('finish.storyHint')}
          maxChars={STORY_MAX_CHARS}
          multiline
        />
        {plan === 'keeper' && steps.some(({ note }) => note.trim()) && (
          <StoryDrafter
            interviewId={id}
            readStory={() => getValues('story') ?? ''}
            onStory={story => setValue('story', story, { shouldValidate: true })}
          />
        )}
      </View>
      <NoteList answers={steps} />
      {isChoosing && (
        <RoomPicker
          palace={palace}
          currentId={room?.id}
          onChoose={chosen => {
            setRoom(chosen);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Page>
  );
}

import { useMutation } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { draftStory } from '@/lib/record/actions';

import { Button } from '../ui/button';
import { Notice, ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';

interface Props {
  interviewId: string;
  /** Read when the draft comes, since typing goes on meanwhile. */
  readStory: () => string;
  onStory: (story: string) => void;
}

/** A draft fills an empty story. Beside typed text, it is only offered. */
export function StoryDrafter({ interviewId, readStory, onStory }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isOffered, setIsOffered] = useState(false);
  const drafting = useMutation({ mutationFn: () => draftStory(interviewId, locale) });
  const draft = drafting.data;

  function handleUse(story: string): void {
    setIsOffered(false);
    onStory(story);
  }

  const handleDraft = (): void =>
    drafting.mutate(undefined, {
      onSuccess: ({ story }) => (readStory().trim() ? setIsOffered(true) : handleUse(story)),
    });

  if (draft && isOffered)
    return (
      <Notice text={t(`draft.${draft.source}`)}>
        <Text selectable className="rounded-field bg-card p-3">
          {draft.story}
        </Text>
        <Button
          label={t('draft.append')}
          onPress={() => handleUse(`${readStory().trimEnd()}\n\n${draft.story}`)}
        />
        <Button kind="caution" label={t('draft.replace')} onPress={() => handleUse(draft.story)} />
        <Button
          kind="plain"
          label={t('draft.decline')}
          onPress={() => {
            setIsOffered(false);
            drafting.reset();
          }}
        />
      </Notice>
    );
  return (
    <View className="gap-3">
      {draft && <Notice text={t(`draft.${draft.source}`)} />}
      <ProblemNotice error={drafting.error} />
      <Button
        kind="soft"
        icon={PenLine}
        label={t('draft.ask')}
        busy={drafting.isPending}
        onPress={handleDraft}
      />
      {drafting.isPending && (
        <Text role="status" tone="subtle">
          {t('draft.waiting')}
        </Text>
      )}
    </View>
  );
}

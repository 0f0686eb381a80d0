import type { Memory, PlayableAnswer } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMediaSource } from '@/hooks/use-media-source';
import { useIsOffline } from '@/hooks/use-offline';
import { useSite } from '@/hooks/use-site';
import { useUser } from '@/hooks/use-user';
import { playableSize } from '@/lib/api/pictures';
import { route } from '@/lib/api/request';
import { clockText } from '@/lib/memory/clock-text';
import { interviewListQuery, interviewQuery, playableAnswersQuery } from '@/lib/record/queries';

import { type PlayerHandle, VoicePlayer } from '../memory/VoicePlayer';
import { Button } from '../ui/button';
import { Notice, useProblemText } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';

import { NoteList } from './NoteList';

const ASK_AGAIN_MS = 2000;

const isPreparing = ({ recording }: PlayableAnswer): boolean => recording.status === 'preparing';

/** One player for all, since Safari lets only an element that was tapped go on by itself. */
function Playlist({
  memoryId,
  answers,
}: {
  memoryId: string;
  answers: PlayableAnswer[];
}): ReactElement {
  const { t } = useTranslation();
  const player = useRef<PlayerHandle>(null);
  const [current, setCurrent] = useState(0);
  const { id, status, seconds } = (answers[current] ?? answers[0]).recording;
  const source = useMediaSource(
    route`/memories/${memoryId}/answers/${id}?size=${playableSize(status)}`,
  );

  function handlePlay(index: number): void {
    setCurrent(index);
    player.current?.playFromStart();
  }

  const handleEnd = (): void =>
    current + 1 < answers.length ? handlePlay(current + 1) : setCurrent(0);

  return (
    <View className="gap-3">
      {status === 'preparing' ? (
        <Notice text={t('answer.preparing')} />
      ) : (
        source && (
          <VoicePlayer ref={player} isAnswer source={source} seconds={seconds} onEnd={handleEnd} />
        )
      )}
      <RowGroup>
        {answers.map(({ question, recording }, index) => (
          <Row
            key={recording.id}
            label={question}
            detail={clockText(recording.seconds)}
            current={index === current}
            onPress={() => handlePlay(index)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function MemoryAnswers({ memory }: { memory: Memory }): ReactElement | null {
  const { t } = useTranslation();
  const describe = useProblemText();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useQuery({
    ...playableAnswersQuery(memory.id),
    refetchInterval: ({ state }) => !!state.data?.some(isPreparing) && ASK_AGAIN_MS,
  });
  if (data) return data.length ? <Playlist memoryId={memory.id} answers={data} /> : null;
  if (!error) return null;
  return (
    <Notice alarming={!isOffline} text={describe(error)}>
      <Button kind="soft" label={t('common.retry')} onPress={refetch} />
    </Notice>
  );
}

/** The notes of the interview that became this memory, for the palace's owner alone. */
export function MemoryNotes({ memory }: { memory: Memory }): ReactElement {
  const isOwner = useSite(memory.palaceId).site?.palace.ownerId === useUser().id;
  const { data: interviews } = useQuery({ ...interviewListQuery, enabled: isOwner });
  const id = interviews?.find(({ memoryId }) => memoryId === memory.id)?.id;
  const { data: interview } = useQuery({ ...interviewQuery(id ?? ''), enabled: !!id });
  return <NoteList answers={interview?.answers ?? []} />;
}

import type { AnswerRecording } from '@palace/domain';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { useMediaSource } from '@/hooks/use-media-source';
import { route } from '@/lib/api/request';
import type { Step } from '@/lib/record/steps';
import { unkeptFiles } from '@/lib/record/unsent';
import type { PickedFile } from '@/platform/files';
import { closeFile, openFile } from '@/platform/locker';
import type { LockedFile } from '@/platform/locker-types';

import { VoicePlayer } from '../memory/VoicePlayer';

function FilePlayer({ file: { uri, seconds = 0 } }: { file: PickedFile }): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  return <VoicePlayer key={uri} isAnswer source={source} seconds={seconds} />;
}

function TakePlayer(props: { take: LockedFile }): ReactElement | null {
  const [take] = useState(props.take);
  const [file, setFile] = useState<PickedFile>();
  useEffect(() => {
    const opening = openFile(take);
    void opening.then(setFile);
    return () => {
      void opening.then(opened => opened && closeFile(opened));
    };
  }, [take]);
  return file ? <FilePlayer file={file} /> : null;
}

function SentPlayer({
  interviewId,
  recording,
}: {
  interviewId: string;
  recording: AnswerRecording;
}): ReactElement | null {
  // The original needs no waiting for, and a copy that gets ready meanwhile cuts nothing off.
  const [size] = useState(recording.status === 'ready' ? 'full' : 'original');
  const source = useMediaSource(
    route`/interviews/${interviewId}/recordings/${recording.id}?size=${size}`,
  );
  return source ? <VoicePlayer isAnswer source={source} seconds={recording.seconds} /> : null;
}

interface Props {
  interviewId: string;
  step: Step;
  /** Just recorded. It plays on, undisturbed by being sent. */
  fresh?: PickedFile;
}

export function AnswerPlayer({
  interviewId,
  step: { take, recording },
  fresh,
}: Props): ReactElement | null {
  const file = fresh ?? (take && unkeptFiles.get(take.key));
  if (file) return <FilePlayer file={file} />;
  if (take) return <TakePlayer key={take.key} take={take} />;
  return recording ? (
    <SentPlayer key={recording.id} interviewId={interviewId} recording={recording} />
  ) : null;
}

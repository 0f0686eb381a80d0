import type { Memory } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaSource } from '@/hooks/use-media-source';
import { voicePath } from '@/lib/api/voices';

import { Notice } from '../ui/notice';
import { VoicePlayer } from './VoicePlayer';

/** The voice note that a memory has on the server. */
export function SavedVoice({ memory }: { memory: Memory }): ReactElement | null {
  const { t } = useTranslation();
  const { voiceStatus, voiceSeconds } = memory;
  const source = useMediaSource(voicePath(memory));
  if (voiceStatus === 'preparing') return <Notice text={t('voice.preparing')} />;
  if (voiceStatus === 'failed') return <Notice text={t('voice.cannotPlay')} />;
  return source ? (
    <VoicePlayer key={source.uri} source={source} seconds={voiceSeconds ?? 0} />
  ) : null;
}

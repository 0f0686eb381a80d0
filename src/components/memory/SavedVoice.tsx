import type { Memory } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaSource } from '@/hooks/use-media-source';
import { playableSize } from '@/lib/api/pictures';
import { route } from '@/lib/api/request';

import { Notice } from '../ui/notice';
import { VoicePlayer } from './VoicePlayer';

/** The voice note that a memory has on the server. */
export function SavedVoice({ memory }: { memory: Memory }): ReactElement | null {
  const { t } = useTranslation();
  const { id, version, voiceStatus, voiceSeconds } = memory;
  const source = useMediaSource(
    route`/memories/${id}/voice?size=${playableSize(voiceStatus)}&v=${String(version)}`,
  );
  if (voiceStatus === 'preparing') return <Notice text={t('voice.preparing')} />;
  if (voiceStatus === 'failed') return <Notice text={t('voice.cannotPlay')} />;
  return source ? (
    <VoicePlayer key={source.uri} source={source} seconds={voiceSeconds ?? 0} />
  ) : null;
}

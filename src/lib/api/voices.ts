import type { Memory } from '@palace/domain';

import { playableSize } from './pictures';
import { route } from './request';

export const voicePath = ({ id, version, voiceStatus }: Memory): string =>
  route`/memories/${id}/voice?size=${playableSize(voiceStatus)}&v=${String(version)}`;

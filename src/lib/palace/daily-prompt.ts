import type { Palace, Wing } from '@palace/domain';
import type { WingTexts } from '@palace/locales';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import type { Job } from '../queue/types';
import { roomToHangIn } from './sites';

export interface DailyPrompt {
  wing: Wing;
  roomId: string;
  prompt: string;
  /** A memory has been hung on this local day. */
  isDone: boolean;
}

/** When the user last hung something in each palace, and when they saved what still waits to upload. */
export function hangingTimes(palaces: readonly Palace[], jobs: readonly Job[]): string[] {
  return [
    ...palaces.flatMap(({ lastHungAt }) => lastHungAt ?? []),
    ...jobs.filter(({ kind }) => kind === 'hang').map(({ base }) => base.createdAt),
  ];
}

/** The day's idea, from each wing in turn. */
export function dailyPrompt(
  palaces: readonly Palace[],
  texts: WingTexts,
  now: Date,
  jobs: readonly Job[] = [],
): DailyPrompt | null {
  const choices = palaces
    .flatMap(palace => palace.wings)
    .flatMap(wing => {
      const room = roomToHangIn(wing);
      return room ? [{ wing, roomId: room.id }] : [];
    });
  if (choices.length === 0) return null;
  const day = differenceInCalendarDays(now, 0);
  const choice = choices[day % choices.length];
  const { prompts } = texts[choice.wing.theme];
  const isDone = hangingTimes(palaces, jobs).some(time => isSameDay(time, now));
  return { ...choice, isDone, prompt: prompts[Math.floor(day / choices.length) % prompts.length] };
}

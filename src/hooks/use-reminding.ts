import { QueryObserver } from '@tanstack/query-core';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { atHand, palacesQuery } from '@/lib/api/queries';
import { queryClient, signedInId } from '@/lib/api/query-client';
import { route } from '@/lib/api/request';
import { dailyPrompt, hangingTimes } from '@/lib/palace/daily-prompt';
import { isOwn } from '@/lib/palace/sites';
import { openJobs, queueStore } from '@/lib/queue/store';
import { translator } from '@/lib/text/translator';
import { reminderTimes } from '@/lib/reminder/times';
import type { Reminders } from '@/platform/reminder-types';
import { reminders as deviceReminders } from '@/platform/reminders';
import { takeTurn } from '@/platform/tabs';
import { replaceLink } from '@/stores/link';
import { usePreferences } from '@/stores/preferences';

async function openHanging(): Promise<void> {
  const palaces = await atHand(palacesQuery).catch(() => []);
  const texts = translator.getResourceBundle(translator.language, 'wings');
  const today = dailyPrompt(palaces.filter(isOwn), texts, new Date());
  if (today) replaceLink(route`/app/rooms/${today.roomId}/add?idea=${today.prompt}`);
}

/** Keeps the device's reminders in step with what this user has chosen and hung. */
function keepReminding(reminders: Reminders, userId: string): () => void {
  const observer = new QueryObserver(queryClient, palacesQuery);
  let scheduled: string | undefined;
  /** Outlasts the moment between a memory leaving the queue and its palace being fetched again. */
  let lastHungAt: string[] = [];

  function tell(times: number[]): void {
    const { t } = translator;
    const text = {
      channel: t('reminder.title'),
      title: t('overview.daily'),
      body: t('reminder.body'),
    };
    const wanted = JSON.stringify([times, text]);
    if (wanted === scheduled) return;
    scheduled = wanted;
    takeTurn('reminders', () =>
      times.length > 0 ? reminders.schedule(times, text) : reminders.cancel(),
    )
      // The next change, or the next return to the app, tries again.
      .catch(() => (scheduled = undefined));
  }

  function handleChange(): void {
    const { reminderHour } = usePreferences.getState();
    if (reminderHour === null) return tell([]);
    const palaces = observer.getCurrentResult().data;
    const { jobs, isLoaded } = queueStore.getState();
    if (!palaces || !isLoaded) return;
    lastHungAt = [...lastHungAt, ...hangingTimes(palaces, openJobs(jobs))].sort().slice(-1);
    tell(palaces.some(isOwn) ? reminderTimes(reminderHour, Date.now(), lastHungAt) : []);
  }

  // The time zone, the day or the permission may have changed while the app was away.
  const returning = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    scheduled = undefined;
    handleChange();
  });
  translator.on('languageChanged', handleChange);
  const stops = [
    () => returning.remove(),
    () => translator.off('languageChanged', handleChange),
    observer.subscribe(handleChange),
    usePreferences.subscribe(handleChange),
    queueStore.subscribe((now, before) => {
      if (now.jobs !== before.jobs || now.isLoaded !== before.isLoaded) handleChange();
    }),
    reminders.watchTaps(openHanging),
  ];
  handleChange();

  return () => {
    stops.forEach(stop => stop());
    // Closing the app also comes here, and that is when reminders are needed.
    if (signedInId() === userId) return;
    usePreferences.setState({ reminderHour: null });
    tell([]);
  };
}

export function useReminding(userId: string | undefined): void {
  useEffect(
    () => (deviceReminders && userId ? keepReminding(deviceReminders, userId) : undefined),
    [userId],
  );
}

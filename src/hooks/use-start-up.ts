import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { sweepTemporaryFiles } from '@/lib/queue/sweeping';
import { speak } from '@/lib/text/translator';
import { watchLinks } from '@/platform/links';
import { followLink, useLink } from '@/stores/link';
import { usePreferences } from '@/stores/preferences';

import { useReconnecting } from './use-offline';

const LANGUAGE_RETRY_MS = 3000;

/** Follows the language, incoming links, the foreground and the network. True once a screen can be chosen. */
export function useStartUp(): boolean {
  const { onFinishHydration, hasHydrated } = usePreferences.persist;
  const hasPreferences = useSyncExternalStore(onFinishHydration, hasHydrated);
  const locale = usePreferences(preferences => preferences.locale);
  const hasLink = useLink(link => link.path !== undefined);
  const [hasText, setHasText] = useState(false);
  const [failures, setFailures] = useState(0);

  useEffect(() => {
    if (!hasPreferences) return;
    speak(locale).then(
      () => setHasText(true),
      () => setTimeout(() => setFailures(failures + 1), LANGUAGE_RETRY_MS),
    );
  }, [hasPreferences, locale, failures]);

  useEffect(() => watchLinks(followLink), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    void sweepTemporaryFiles();
  }, []);

  useReconnecting();

  return hasText && hasLink;
}

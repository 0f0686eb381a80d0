import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import type { Draft } from '@/lib/memory/draft';
import { keepDraft, type KeptDraft, readDraft } from '@/lib/memory/kept-drafts';

import { useUser } from './use-user';

/** What was written here before a reload or an expired session. Undefined until it is known. */
export function useKeptDraft(subject: string): KeptDraft | null | undefined {
  const userId = useUser().id;
  const [read, setRead] = useState<{ subject: string; draft: KeptDraft | null }>();
  useEffect(() => {
    void readDraft(userId, subject).then(draft => setRead({ subject, draft: draft ?? null }));
  }, [userId, subject]);
  return read?.subject === subject ? read.draft : undefined;
}

/** Keeps on this device whatever differs from `blank`, until the result is called. */
export function useDraftKeeping(
  subject: string,
  subscribe: UseFormSubscribe<Draft>,
  blank: Draft,
  version?: number,
): () => void {
  const userId = useUser().id;
  const handleChange = useEffectEvent((values: Draft) => {
    const changed = Object.entries(values).filter(
      ([field, value]) => value !== blank[field as keyof Draft],
    );
    const draft = { fields: Object.fromEntries(changed), version };
    void keepDraft(userId, subject, changed.length > 0 ? draft : undefined);
  });
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe],
  );
  return () => keepDraft(userId, subject);
}

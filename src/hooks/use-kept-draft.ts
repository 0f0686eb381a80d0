import type { Memory } from '@palace/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import type { Draft } from '@/lib/memory/draft';
import { forgetDraft, keepDraft, type KeptDraft, readDraft } from '@/lib/memory/kept-drafts';
import { filesOf } from '@/lib/queue/store';
import type { PickedFile } from '@/platform/files';
import { dropScratch } from '@/platform/scratch';

import { useUser } from './use-user';

/** What was left here before a reload or an expired session. Undefined until it is known. */
export function useKeptDraft(subject: string): KeptDraft | null | undefined {
  const userId = useUser().id;
  const [read, setRead] = useState<{ subject: string; draft: KeptDraft | null }>();
  useEffect(() => {
    void readDraft(userId, subject).then(draft => setRead({ subject, draft: draft ?? null }));
  }, [userId, subject]);
  return read?.subject === subject ? read.draft : undefined;
}

interface Keeping {
  subject: string;
  kept: KeptDraft | null;
  subscribe: UseFormSubscribe<Draft>;
  blank: Draft;
  start?: Memory;
}

interface DraftFiles {
  file?: PickedFile;
  voice?: PickedFile | null;
  setFile: (file: PickedFile) => void;
  setVoice: (voice?: PickedFile | null) => void;
  forget: () => void;
}

/** Holds a form's files, and keeps them and whatever differs from `blank` on this device. */
export function useDraftKeeping({ subject, kept, subscribe, blank, start }: Keeping): DraftFiles {
  const userId = useUser().id;
  const [files, setFiles] = useState({ file: kept?.file, voice: kept?.voice });
  const picked = useRef<PickedFile[]>([]);

  const handleChange = useEffectEvent((values: Draft) => {
    const changed = Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(blank[field as keyof Draft]),
    );
    const fields = changed.length > 0 ? Object.fromEntries(changed) : undefined;
    void keepDraft(userId, subject, { fields, start });
  });
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe],
  );

  function handleFiles(changed: Pick<KeptDraft, 'file' | 'voice'>): void {
    picked.current.push(...filesOf(changed));
    setFiles(before => ({ ...before, ...changed }));
    void keepDraft(userId, subject, { ...changed, start });
  }

  return {
    ...files,
    setFile: file => handleFiles({ file }),
    setVoice: voice => handleFiles({ voice }),
    async forget() {
      await forgetDraft(userId, subject);
      await Promise.all(picked.current.splice(0).map(dropScratch));
    },
  };
}

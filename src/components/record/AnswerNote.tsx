import { zodResolver } from '@hookform/resolvers/zod';
import { answerInput, NOTE_MAX_CHARS } from '@palace/domain';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { keepNote } from '@/lib/record/answering';
import type { Asked } from '@/lib/record/unsent';

import { Field } from '../ui/field';

const noteInput = answerInput.pick({ note: true });

interface Props {
  asked: Asked;
  note: string;
  onFocus: () => void;
}

/** Each keystroke is kept, so there is nothing to save. */
export function AnswerNote({ asked, note, onFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, subscribe, setValue } = useForm({
    resolver: zodResolver(noteInput),
    defaultValues: { note },
    mode: 'onChange',
  });
  const shown = useRef({ note, isTyped: false });

  const handleChange = useEffectEvent((typed = '') => {
    if (typed === shown.current.note) return;
    shown.current = { note: typed, isTyped: true };
    void keepNote(asked, typed);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => handleChange(values.note),
      }),
    [subscribe],
  );
  // The device's copy shows first, and the server may know of a later note.
  useEffect(() => {
    if (shown.current.isTyped) return;
    shown.current.note = note;
    setValue('note', note, { shouldValidate: true });
  }, [note, setValue]);

  return (
    <Field
      control={control}
      name="note"
      label={t('answer.note')}
      placeholder={t('answer.noteHint')}
      maxChars={NOTE_MAX_CHARS}
      multiline
      onFocus={onFocus}
    />
  );
}

import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { ProblemNotice } from './notice';
import { Text } from './text';

interface Props {
  question: string;
  consequence: string;
  confirmLabel: string;
  keepLabel: string;
  onConfirm: () => void;
  onKeep: () => void;
  busy?: boolean;
  error?: unknown;
}

/** Asks before something is lost. */
export function Confirm({
  question,
  consequence,
  confirmLabel,
  keepLabel,
  onConfirm,
  onKeep,
  busy,
  error,
}: Props): ReactElement {
  const answers = (
    <>
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="soft" label={keepLabel} onPress={onKeep} />
    </>
  );
  return (
    <Dialog title={question} onClose={onKeep} footer={answers}>
      <Text>{consequence}</Text>
      <ProblemNotice error={error} />
    </Dialog>
  );
}

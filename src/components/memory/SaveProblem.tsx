import type { ReactElement } from 'react';

import { codeOf } from '@/lib/api/problem';

import { UpgradePrompt } from '../billing/UpgradePrompt';
import { ProblemNotice } from '../ui/notice';

interface Props {
  error: unknown;
  palaceId: string;
  /** Called once there is more storage. */
  onRetry: () => void;
}

export function SaveProblem({ error, palaceId, onRetry }: Props): ReactElement {
  if (codeOf(error) !== 'quota_exceeded') return <ProblemNotice error={error} />;
  return <UpgradePrompt palaceId={palaceId} onUpgraded={onRetry} />;
}

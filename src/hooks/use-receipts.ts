import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sendReceipt } from '@/lib/api/plans';
import { isPassing } from '@/lib/api/problem';
import { billing } from '@/lib/billing/billing';

const MOST_RETRIES = 5;

/** Passes the store's changes of plan on to the server, in order. */
export function useReceipts(): void {
  const { mutate } = useMutation({
    mutationFn: sendReceipt,
    scope: { id: 'receipts' },
    retry: (failures, error) => failures < MOST_RETRIES && isPassing(error),
  });
  useEffect(() => billing.onChange(mutate), [mutate]);
}

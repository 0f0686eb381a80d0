import { useEffect } from 'react';

import { keepReminding } from '@/lib/reminder/reminding';
import { reminders } from '@/platform/reminders';

export function useReminding(userId: string | undefined): void {
  useEffect(() => (reminders && userId ? keepReminding(reminders, userId) : undefined), [userId]);
}

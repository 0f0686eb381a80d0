import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** A moment of the present local day. It moves on at midnight, or on waking up after it. */
export function useToday(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const handleTick = (): void => setNow(new Date());
    const timer = setTimeout(handleTick, startOfTomorrow().getTime() - Date.now());
    const subscription = AppState.addEventListener('change', handleTick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}

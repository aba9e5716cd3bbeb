import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The present moment, renewed every `intervalMs` and when the app comes back to the front. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = (): void => setNow(new Date());
    const timer = setInterval(renew, intervalMs);
    const subscription = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { serverNow, serverTimeHeard$ } from '@/platform/clock';

/** The server's time, renewed every `intervalMs`, at each reply and when the app comes to the front. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = (): void => setNow(serverNow());
    const timer = setInterval(renew, intervalMs);
    const replies = serverTimeHeard$.subscribe(renew);
    const appStates = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      replies.unsubscribe();
      appStates.remove();
    };
  }, [intervalMs]);
  return now;
}

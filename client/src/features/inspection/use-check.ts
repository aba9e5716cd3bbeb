import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useProfile } from '@/data/session';
import { useSyncStatus } from '@/data/sync-status';
import { type Check, checkCode } from './check-code';

/** The cache answers sooner than this, and drawing a spinner first would only hold up its verdict. */
const SPINNER_DELAY_MS = 250;

/** When neither field is set, the check is still under way. */
export interface Progress {
  check?: Check;
  failure?: unknown;
}

/** Checks the code once, however the cache changes afterwards. Null while there is nothing to show. */
export function useCheck(code: string): Progress | null {
  const { isOnline, publicKeys } = useSyncStatus();
  const orgIds = useProfile()?.memberships.map(({ orgId }) => orgId) ?? [];
  const [progress, setProgress] = useState<Progress | null>(null);

  const start = useEffectEvent(() =>
    checkCode(code, { isOnline, orgIds, publicKeys }, (check) => setProgress({ check })),
  );
  // Before the browser paints, so that the cache is read meanwhile.
  useLayoutEffect(() => {
    start().catch((failure: unknown) => setProgress({ failure }));
    const timer = setTimeout(() => setProgress((known) => known ?? {}), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return progress;
}

/** The app's one clock: the server's time as last known, however the device's own is set. */
import { Subject } from 'rxjs';
import { getPreference, setPreference } from './preferences';

const KEY = 'server-clock';

let known: { heardMs: number; errorMs: number } = JSON.parse(
  getPreference(KEY) ?? '{"heardMs":0,"errorMs":0}',
);

export const serverTimeHeard$ = new Subject<void>();

/** How far the device's clock was ahead of the server's. */
export function clockErrorMs(): number {
  return known.errorMs;
}

export function serverNow(): Date {
  const correctedMs = Date.now() - known.errorMs;
  // Time does not run backward, so the device's clock has been set since, perhaps to the right time.
  const wasReset = correctedMs < known.heardMs;
  return new Date(wasReset ? Math.max(Date.now(), known.heardMs) : correctedMs);
}

/** Call it as a reply arrives. One that a cache may have held says nothing about the present. */
export function hearServerTime(headers: Headers, askedAtMs: number): void {
  const heardMs = Date.parse(headers.get('server-time') ?? '');
  if (Number.isNaN(heardMs) || !headers.get('cache-control')?.includes('no-store')) return;
  // The server read its clock between the request and the reply. Moving ours only as far as that
  // demands keeps a slow reply from spoiling it.
  const errorMs = Math.min(Math.max(known.errorMs, askedAtMs - heardMs), Date.now() - heardMs);
  known = { heardMs, errorMs };
  serverTimeHeard$.next();
  try {
    setPreference(KEY, JSON.stringify(known));
  } catch {
    // A full disk must not fail the request. The next reply tries again.
  }
}

import { Subject } from 'rxjs';

export const syncRequests$ = new Subject<void>();

/** Asks for a sync without waiting for it, from the modules that the sync itself is built on. */
export function requestSync(): void {
  syncRequests$.next();
}

import type { SyncHeads } from '@fishing-permits/domain/api/sync';
import { BehaviorSubject } from 'rxjs';
import { deviceValue } from '../device-value';
import { UNREAD } from '../store/tables';

/** What the server last said that is no user's own. */
export type Contact = Omit<SyncHeads, 'own' | 'orgs' | 'guestOrders' | 'serverTime'>;

export const lastContact = deviceValue<Contact | null>('lastContact', null);
export const lastSyncedAt = deviceValue<string | null>('lastSyncedAt', null);
export const catalogueCheckpoint = deviceValue('catalogueCheckpoint', UNREAD);
export const detailsCheckpoint = deviceValue('detailsCheckpoint', UNREAD);
export const syncError$ = new BehaviorSubject<unknown>(null);

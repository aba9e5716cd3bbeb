import type * as api from '@fishing-permits/domain/api/sync';
import { documentVersion } from '@fishing-permits/domain/documents';
import type { Context } from '../../context.ts';
import { digestOf } from '../../digest.ts';
import type { Answer } from '../../http/route.ts';
import type { Caller } from '../../http/session.ts';
import { readOwnReports } from '../catch-reports/read-own-reports.ts';
import { readOwnLicenses } from '../licenses/read-licenses.ts';

/** A user's records are few, so they travel whole and a digest tells when they have changed. */
export async function readOwn(
  context: Context,
  { sessionId: _sessionId, ...profile }: Caller,
): Promise<Omit<Answer<typeof api.syncOwn>, 'epoch'>> {
  const [licenses, catchReports] = await Promise.all([
    readOwnLicenses(context, profile),
    readOwnReports(context.db, profile),
  ]);
  const records = { version: documentVersion(), profile, licenses, catchReports };
  return { ...records, digest: digestOf(records) };
}

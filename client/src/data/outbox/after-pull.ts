/** Keeps the outbox in step with a fresh copy of the user's records. The session lock is held. */
import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import { deepEqual } from 'rxdb';
import { outbox } from '../store/tables';
import { addWrite, queueAgain } from './rows';

/** A restored server may have lost anything that it had accepted from this device. */
export async function resendLostWrites(
  userId: string,
  known: CatchReport[],
  restored: CatchReport[],
): Promise<void> {
  await queueAgain({ userId, state: 'sent' });
  const queued = await outbox.find({ userId, route: putCatchReport.path });
  for (const report of known) {
    const isSafe =
      queued.some(({ recordId }) => recordId === report.id) ||
      restored.some((other) => deepEqual(other, report));
    const { id, areaId: _areaId, ...body } = report;
    if (!isSafe) await addWrite(userId, putCatchReport, { params: { id }, body });
  }
}

/** The server's list now speaks for them, edits from other devices included. Deletions stay. */
export async function forgetDeliveredReports(userId: string): Promise<void> {
  const sent = await outbox.find({ userId, route: putCatchReport.path, state: 'sent' });
  await outbox.remove(sent.filter(({ request }) => request.method === 'PUT').map(({ id }) => id));
}

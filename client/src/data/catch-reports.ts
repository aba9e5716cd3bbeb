import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import { combineLatest, map } from 'rxjs';
import { watchLicenses } from './licenses';
import { type QueuedWrite, watchWrites } from './outbox';
import { liveHook } from './store/live-hook';
import { catchReports, guestOrders, valuesOf } from './store/tables';

type ReportWrite = QueuedWrite<typeof putCatchReport>;

export interface OwnCatchReport extends CatchReport {
  /** The change that the server has not taken, whether it waits or was refused. */
  unsent: ReportWrite | null;
}

/** The server's list with this device's writes laid over it, the latest day first. */
export const useCatchReports = liveHook(() =>
  combineLatest([
    catchReports.watch(),
    guestOrders.watch(),
    watchWrites(putCatchReport),
    watchLicenses(),
  ]).pipe(
    map(([stored, orders, writes, licenses]) => {
      const areaIds = new Map(licenses.map(({ id, areaId }) => [id, areaId]));
      const ofOrders = orders.flatMap(({ value }) => value.catchReports);
      return overlay([...valuesOf(stored), ...ofOrders], writes, areaIds);
    }),
  ),
);

function overlay(
  stored: CatchReport[],
  writes: ReportWrite[],
  areaIdByLicense: Map<string, string>,
): OwnCatchReport[] {
  const reports = new Map<string, OwnCatchReport>(
    stored.map((report) => [report.id, { ...report, unsent: null }]),
  );
  for (const write of writes) {
    const { id, body, state } = write;
    const known = reports.get(id);
    const unsent = state === 'sent' ? null : write;
    if (body) {
      const areaId = areaIdByLicense.get(body.licenseId) ?? known?.areaId ?? '';
      reports.set(id, { method: null, hoursFished: null, ...body, id, areaId, unsent });
    } else if (known && state === 'refused') reports.set(id, { ...known, unsent });
    else reports.delete(id);
  }
  return [...reports.values()].sort((a, b) => b.date.localeCompare(a.date));
}

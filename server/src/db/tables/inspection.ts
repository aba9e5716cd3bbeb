import type { InspectionResult } from '@fishing-permits/domain/schemas/inspection';
import type { Timestamp } from '../columns.ts';

export interface InspectionTables {
  inspectionLogs: {
    id: string;
    inspectorId: string | null;
    orgId: string;
    cardNumber: string;
    /** What the inspector saw. */
    result: InspectionResult;
    /** How the server judged it, as things stood when the check was made. */
    serverResult: InspectionResult;
    wasOffline: boolean;
    checkedAt: Timestamp;
    /** The device's date, if that lay in the future. `checkedAt` is then the log's arrival. */
    misdatedAs: Timestamp | null;
    lat: number | null;
    lon: number | null;
    note: string | null;
  };
}

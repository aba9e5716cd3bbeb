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
    /** How the server judged it when the log arrived. */
    serverResult: InspectionResult;
    wasOffline: boolean;
    checkedAt: Timestamp;
    lat: number | null;
    lon: number | null;
    note: string | null;
  };
}

import { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { writesHook } from '@/data/outbox';

/** The checks logged on this device, sent or not, the latest first. */
export const useOwnLogs = writesHook(putInspectionLog);

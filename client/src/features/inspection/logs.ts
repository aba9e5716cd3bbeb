import { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { deviceValue } from '@/data/device-value';
import { writesHook } from '@/data/outbox';

/** The checks logged on this device, sent or not, the latest first. */
export const useOwnLogs = writesHook(putInspectionLog);

export const logsEveryCheck = deviceValue('log-every-check', false);

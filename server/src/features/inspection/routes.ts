import * as api from '@fishing-permits/domain/api/inspection';
import { route } from '../../http/route.ts';
import { judgeCode } from './judge-code.ts';
import { listInspectionLogs } from './list-logs.ts';
import { putInspectionLog } from './put-log.ts';

export const inspectionRoutes = [
  route(api.verifyCard, (context, { body, caller }) => judgeCode(context, caller, body.code)),
  route(api.putInspectionLog, putInspectionLog),
  route(api.listInspectionLogs, listInspectionLogs),
];

import { object, string } from 'yup';
import {
  flag,
  id,
  latitude,
  listOf,
  longitude,
  optionalLine,
  plain,
  timestamp,
} from '../schemas/fields.ts';
import { inspectionResult, verdict } from '../schemas/inspection.ts';
import { endpoint, idParams, orgParams } from './endpoint.ts';

/** The limit is above any QR code that a camera could be shown by mistake. */
const code = string().max(8000).defined();

export const verifyCard = endpoint({
  method: 'POST',
  path: '/verify-card',
  summary: 'Judge a scanned code or a typed card number',
  access: 'member',
  body: object({ code }),
  response: verdict.shape({ judgedAt: timestamp }),
});

const check = object({
  orgId: id,
  /** What the inspector saw. */
  result: inspectionResult,
  wasOffline: flag,
  checkedAt: timestamp,
  lat: latitude.nullable().default(null),
  lon: longitude.nullable().default(null),
  note: optionalLine,
}).required();

const inspectionLog = check.shape({
  id,
  cardNumber: plain,
  /** How the server judges the same code, as things stood when the check was made. */
  serverResult: inspectionResult,
  /** The device's date, if that lay in the future. `checkedAt` is then the log's arrival. */
  misdatedAs: timestamp.nullable(),
});

export const putInspectionLog = endpoint({
  method: 'PUT',
  path: '/inspection-logs/:id',
  summary: 'Log a check, under an id that the device picks. A repeat changes nothing',
  access: 'member',
  params: idParams,
  body: check.shape({ code }),
  response: inspectionLog,
});

export const listInspectionLogs = endpoint({
  method: 'GET',
  path: '/orgs/:orgId/inspection-logs',
  summary: 'List an organization’s checks, the latest first',
  access: 'member',
  params: orgParams,
  query: object({
    /** To get the next page, send the `next` of the previous one. */ after: id.optional(),
  }),
  response: object({
    logs: listOf(inspectionLog.shape({ inspectorName: plain.nullable() })),
    next: id.nullable(),
  }),
});

import * as api from '@fishing-permits/domain/api/issuing';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { route } from '../../http/route.ts';
import { workerPath } from '../../paths.ts';
import { runWorker } from '../uploads/run-worker.ts';
import { type Upload, withUpload } from '../uploads/with-upload.ts';
import { correctLicense, reissueLicense, revokeSoldLicense } from './change-license.ts';
import { claimLicense } from './claim-license.ts';
import { issueLicenses } from './issue-licenses.ts';
import { printBatch } from './print-batch.ts';
import type { readMembers } from './read-members.ts';
import { readSoldLicense } from './read-sold-license.ts';

function readInWorker({ content }: Upload): Promise<api.MemberList> {
  return runWorker<typeof readMembers>(workerPath('issuing', 'read-members'), content);
}

export const issuingRoutes = [
  route(api.readMemberList, (context, call) =>
    withUpload(context, call, readInWorker, UPLOAD_LIMITS.memberListBytes),
  ),
  route(api.issueLicenses, issueLicenses),
  route(api.printBatch, printBatch),
  route(api.getSoldLicense, ({ db }, { params }) => readSoldLicense(db, params)),
  route(api.correctLicense, correctLicense),
  route(api.revokeSoldLicense, revokeSoldLicense),
  route(api.reissueLicense, reissueLicense),
  route(api.claimLicense, claimLicense),
];

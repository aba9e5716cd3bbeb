import { type InferType } from 'yup';
import { license } from './license.ts';

/** A license as anyone with its pass link sees it: nothing of the buyer, the order or the payment. */
export const pass = license.pick([
  'id',
  'cardNumber',
  'areaId',
  'holderName',
  'companions',
  'validFrom',
  'validTo',
  'status',
  'revision',
  'qrCode',
  'snapshot',
]);
export type Pass = InferType<typeof pass>;

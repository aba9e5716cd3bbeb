import { type InferType, object } from 'yup';
import { flag, id, language, listOf, oneOf, plain, timestamp } from './fields.ts';

export const role = oneOf(['inspector', 'admin']);
export type Role = InferType<typeof role>;

export const profile = object({
  userId: id,
  email: plain,
  displayName: plain,
  language,
  isOperator: flag,
  memberships: listOf(object({ orgId: id, orgName: plain, role }).required()),
  createdAt: timestamp,
}).required();
export type Profile = InferType<typeof profile>;

import type { sellerErrors } from '@fishing-permits/domain/api/errors/sellers';
import type { Messages } from './messages';

export const sellerMessages: Messages<typeof sellerErrors> = {};

import type { paymentErrors } from '@fishing-permits/domain/api/errors/payments';
import type { Messages } from './messages';

export const paymentMessages: Messages<typeof paymentErrors> = {};

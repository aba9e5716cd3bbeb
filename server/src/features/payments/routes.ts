import * as api from '@fishing-permits/domain/api/payments';
import { route } from '../../http/route.ts';
import { assignRefund } from './assign-refund.ts';
import { cancelPayment } from './cancel-payment.ts';
import { outcomeAfter } from './confirm-payment.ts';
import { listOwnDebts, recordRepayment, retryDebt } from './debt-actions.ts';
import { refundLicense } from './refund-license.ts';
import { settlePayment } from './settle-payment.ts';
import { takeWebhook } from './take-webhook.ts';

export const paymentRoutes = [
  route(api.confirmPayment, (context, { body, caller }) =>
    outcomeAfter(settlePayment, context, { ...body, owner: caller }),
  ),
  route(api.cancelPayment, (context, { body, caller }) =>
    outcomeAfter(cancelPayment, context, { ...body, owner: caller }),
  ),
  route(api.paymentWebhook, takeWebhook),
  route(api.refundLicense, refundLicense),
  route(api.assignRefund, assignRefund),
  route(api.retryDebt, retryDebt),
  route(api.recordRepayment, recordRepayment),
  route(api.listOwnDebts, listOwnDebts),
];

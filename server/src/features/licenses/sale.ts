import type { Sale } from '@fishing-permits/domain/schemas/sale';
import { sql } from 'kysely';

/** The `sale` of a row of `licenses`. It is null for a license that the board issued. */
export const SALE = sql<Sale | null>`(
  select json_build_object(
    'receiptNumber', receipt_number, 'line', licenses.line, 'buyerName', buyer_name, 'paidWith', paid_with,
    'movements', array(
      select json_build_object(
        'id', m.id, 'reference', reference, 'kind', kind, 'amountOre', m.amount_ore,
        'vatOre', vat_ore, 'vatRate', m.vat_rate, 'bookedAt', booked_at)
      from money_rows m where license_id = licenses.id and kind in ('sale', 'refund') order by m.id))
  from orders o join payments p on p.order_id = o.id
  where o.id = licenses.order_id and receipt_number is not null
)`;

import { PGlite } from '@electric-sql/pglite';
import { expect, test } from 'vitest';
import { installation } from './001-installation.ts';
import { accounts } from './002-accounts.ts';
import { sellers } from './003-sellers.ts';
import { catalogue } from './004-catalogue.ts';
import { licenses } from './005-licenses.ts';
import { payments } from './006-payments.ts';
import { debts } from './012-debts.ts';

/** By name: a payment's status, and each of its refunds in the order that they were made. */
const STORED: Record<string, [status: string, ...refunds: [amountOre: number, status: string][]]> =
  {
    'failed in full': ['paid', [12_500, 'undone']],
    'failed in part': ['paid', [1000, 'completed'], [500, 'undone']],
    'made again': ['paid', [2000, 'undone'], [2000, 'completed']],
    'never sent': ['returning'],
    returned: ['returned', [12_500, 'completed']],
    'wrongly returned': ['returned', [12_500, 'undone']],
  };

test('refunds that had failed become debts, and only those never sent are sent by themselves', async () => {
  await using db = new PGlite();
  await db.exec([installation, accounts, sellers, catalogue, licenses, payments].flat().join(';'));
  await db.exec(`insert into organizations (name, org_number) values ('FVOF', '802000-0009')`);
  for (const [name, [status, ...refunds]] of Object.entries(STORED)) {
    await db.query(
      `insert into payments (license_id, org_id, amount_ore, provider_ref, status, created_at)
      select gen_random_uuid(), id, 12500, $1, $2, now() from organizations`,
      [name, status],
    );
    for (const [day, refund] of refunds.entries()) {
      await db.query(
        `insert into payment_returns
        select gen_random_uuid(), id, org_id, 'refund', $3, $4, current_date + $2::integer
        from payments where provider_ref = $1`,
        [name, day, ...refund],
      );
    }
  }

  await db.exec(debts.join(';'));
  const { rows } = await db.query(
    `select provider_ref, status, unsent_ore, retry_at is not null
    from debts join payments on id = payment_id order by provider_ref`,
    [],
    { rowMode: 'array' },
  );
  expect(rows).toEqual([
    ['failed in full', 'paid', 12_500, false],
    ['failed in part', 'paid', 500, false],
    ['never sent', 'returning', 12_500, true],
    ['wrongly returned', 'returning', 12_500, false],
  ]);
}, 60_000);

import * as api from '@fishing-permits/domain/api/books';
import { json } from '../../db/columns.ts';
import { checkEdit } from '../../http/edits.ts';
import type { Action } from '../../http/route.ts';

export const saveBookAccounts: Action<typeof api.saveBookAccounts> = (
  { db },
  { params: { orgId }, body },
) =>
  db.transaction().execute(async (trx) => {
    const { bookAccounts } = await trx
      .selectFrom('organizations')
      .select('bookAccounts')
      .where('id', '=', orgId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const accounts = checkEdit(body, api.bookAccounts.cast(bookAccounts));
    if (!accounts) return {};
    await trx
      .updateTable('organizations')
      .set({ bookAccounts: json(accounts) })
      .where('id', '=', orgId)
      .execute();
    return {};
  });

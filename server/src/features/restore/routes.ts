import * as api from '@fishing-permits/domain/api/sellers';
import { route } from '../../http/route.ts';

export const restoreRoutes = [
  route(api.dismissRestoreNotice, async ({ db }, { params: { orgId } }) => {
    await db
      .updateTable('organizations')
      .set({ mustCheckRestore: false })
      .where('id', '=', orgId)
      .execute();
    return {};
  }),
];

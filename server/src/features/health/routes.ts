import { getHealth, getLiveness } from '@fishing-permits/domain/api/health';
import { route } from '../../http/route.ts';

export const healthRoutes = [
  route(getLiveness, async () => ({})),
  route(getHealth, async ({ db }) => {
    await db.selectFrom('installation').select('epoch').execute();
    return {};
  }),
];

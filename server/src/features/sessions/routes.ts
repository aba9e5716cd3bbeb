import * as api from '@fishing-permits/domain/api/session';
import { route } from '../../http/route.ts';
import { signIn } from './sign-in.ts';

export const sessionRoutes = [
  route(api.signIn, signIn),
  route(api.signOut, async ({ db }, { caller }) => {
    await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    return {};
  }),
  route(api.getMe, async (_context, { caller }) => caller),
];

import * as api from '@fishing-permits/domain/api/sync';
import { route } from '../../http/route.ts';
import { readHeads } from './read-heads.ts';
import { readOwn } from './read-own.ts';
import { readAreaDetailsPage, readCataloguePage, readOrgPage } from './read-pages.ts';

export const syncRoutes = [
  route(api.syncHeads, readHeads),
  route(api.syncCatalogue, readCataloguePage),
  route(api.syncAreaDetails, readAreaDetailsPage),
  route(api.syncOrg, readOrgPage),
  route(api.syncOwn, async (context, { caller }) => ({
    ...(await context.db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow()),
    ...(await readOwn(context, caller)),
  })),
];

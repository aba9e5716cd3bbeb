import * as api from '@fishing-permits/domain/api/catalogue';
import { notFound } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { listAreas } from './list-areas.ts';
import { selectEntries } from './read-entries.ts';

export const catalogueRoutes = [
  route(api.listAreas, listAreas),
  route(api.getArea, async ({ db }, { params, reply }) => {
    const entry = await selectEntries(db, 'area_details')
      .where('id', '=', params.id)
      .executeTakeFirst();
    if (!entry?.document) throw notFound();
    // Checkout reads this again after a price change, so a shared cache keeps it only briefly.
    reply.header('cache-control', 'public, max-age=0, s-maxage=5');
    return entry.document;
  }),
];

import * as api from '@fishing-permits/domain/api/books';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { route } from '../../http/route.ts';
import { exportCatches } from './export-catches.ts';
import { exportSales } from './export-sales.ts';
import { printPoster } from './print-poster.ts';
import { readBooks } from './read-books.ts';
import { getDashboard } from './read-dashboard.ts';
import { saveBookAccounts } from './save-accounts.ts';
import { writeSie } from './sie.ts';

export const bookRoutes = [
  route(api.getDashboard, getDashboard),
  route(api.getBooks, async ({ db }, { params, query }) => {
    const { sums, accounts } = await readBooks(db, params.orgId, query);
    const totals = { saleOre: 0, refundOre: 0, disputeOre: 0, feeOre: 0, vatOre: 0, accounts };
    for (const { kind, amountOre, vatOre } of sums) {
      totals[`${kind}Ore`] += amountOre;
      totals.vatOre += vatOre;
    }
    return totals;
  }),
  route(api.saveBookAccounts, saveBookAccounts),
  route(api.exportSie, async ({ db, now }, { params, query }) => ({
    fileName: `fiskekort-${query.from}-${query.to}.si`,
    content: writeSie(await readBooks(db, params.orgId, query), swedishDay(now())),
  })),
  route(api.exportSalesCsv, (context, call) => exportSales(context, call, 'csv')),
  route(api.exportSalesXlsx, (context, call) => exportSales(context, call, 'xlsx')),
  route(api.exportCatchesCsv, (context, call) => exportCatches(context, call, 'csv')),
  route(api.exportCatchesXlsx, (context, call) => exportCatches(context, call, 'xlsx')),
  route(api.printPoster, printPoster),
];

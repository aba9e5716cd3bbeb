import * as api from '@fishing-permits/domain/api/sales';
import { route } from '../../http/route.ts';
import { listSales } from './list-sales.ts';

export const salesRoutes = [route(api.listSales, listSales)];

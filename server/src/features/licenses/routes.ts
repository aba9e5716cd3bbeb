import * as api from '@fishing-permits/domain/api/licenses';
import { route } from '../../http/route.ts';
import { readOwnLicenses } from './read-licenses.ts';

export const licenseRoutes = [
  route(api.listLicenses, async (context, { caller }) => ({
    licenses: await readOwnLicenses(context, caller),
  })),
];

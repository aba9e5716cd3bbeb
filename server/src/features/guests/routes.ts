import * as api from '@fishing-permits/domain/api/guests';
import { route } from '../../http/route.ts';
import { requestCode } from '../accounts/request-code.ts';
import { eraseGuest } from './erase-guest.ts';
import { mailPermitsAgain } from './mail-permits.ts';

export const guestRoutes = [
  route(api.requestGuestCode, requestCode('guest')),
  route(api.mailPermitsAgain, mailPermitsAgain),
  route(api.requestErasureCode, requestCode('erase')),
  route(api.eraseGuest, eraseGuest),
];

import * as api from '@fishing-permits/domain/api/checkout';
import { route } from '../../http/route.ts';
import { createCheckout } from './create-checkout.ts';
import { getAvailability } from './get-availability.ts';

export const checkoutRoutes = [
  route(api.createCheckout, createCheckout),
  route(api.getAvailability, getAvailability),
];

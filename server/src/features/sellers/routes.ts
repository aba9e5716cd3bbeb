import * as api from '@fishing-permits/domain/api/sellers';
import { route } from '../../http/route.ts';
import { listAuditEvents } from '../audit/list-events.ts';
import { applyAsSeller } from './apply.ts';
import { listSellers, setSellerStatus } from './review.ts';
import { getSeller, saveSellerSettings } from './settings.ts';

export const sellerRoutes = [
  route(api.applyAsSeller, applyAsSeller),
  route(api.getSeller, getSeller),
  route(api.saveSellerSettings, saveSellerSettings),
  route(api.listAuditEvents, listAuditEvents),
  route(api.listSellers, listSellers),
  route(api.setSellerStatus, setSellerStatus),
];

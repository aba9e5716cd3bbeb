import { type ApiClient, createApiClient } from '@fishing-permits/domain/api/client';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { dropMembership, type Ending, endSession } from '../account/end-session';
import { endOrderAccess } from '../guest/order-state';
import { requestSync } from '../sync/sync-requests';
import { type HttpReply, type HttpRequest, transmit } from './transport';

const ENDINGS: Record<string, Ending> = { account_deleted: 'deleted', restored: 'restored' };

/** Sends a request, and lets the two refusals that change what the device may hold take effect. */
export async function send(request: HttpRequest): Promise<HttpReply> {
  try {
    return await transmit(request);
  } catch (error) {
    const { token } = request;
    if (token && error instanceof Refusal) await obey(error, token, request);
    throw error;
  }
}

async function obey({ code, reason }: Refusal, token: string, request: HttpRequest): Promise<void> {
  if (code === 'unauthenticated') {
    await endSession(token, ENDINGS[reason ?? ''] ?? 'refused');
    await endOrderAccess(token, reason);
  }
  if (code === 'not_a_member') {
    const orgId = orgIdOf(request);
    if (orgId) await dropMembership(token, orgId);
    // The request names no organization, so the server must say which memberships are left.
    else requestSync();
  }
}

function orgIdOf({ path, body }: HttpRequest): string | undefined {
  if (body && 'orgId' in body && typeof body.orgId === 'string') return body.orgId;
  return /^\/api\/orgs\/([^/]+)/.exec(path)?.[1];
}

/** A client that stays with one session, whoever signs in meanwhile. */
export function apiAs(token: string | null, options: Pick<HttpRequest, 'isBulk'> = {}): ApiClient {
  return createApiClient(async (request) => (await send({ ...request, ...options, token })).data);
}

import type { Checked, Endpoint, Reply } from '@fishing-permits/domain/api/endpoint';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { isLanguage, type Language } from '@fishing-permits/domain/languages';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { type Download, sendDownload } from './download.ts';
import { checkInput, parseJson } from './input.ts';
import { requireAccess } from './membership.ts';
import { routeSchema } from './openapi.ts';
import { authenticate, authenticateBuyer, type Caller, type Guest } from './session.ts';

const MAX_BODY_BYTES = 32 * 1024;

/** A request whose access and input have been checked against its endpoint. */
export type Call<E extends Endpoint> = Checked<E> & {
  caller: E['access'] extends 'public'
    ? undefined
    : E['access'] extends 'buyer'
      ? Caller | Guest
      : E['access'] extends 'userOrEmail'
        ? Caller | undefined
        : Caller;
  /** From `Accept-Language`. */
  language: Language;
  /** Its `body` is the text as it was sent. */
  request: FastifyRequest;
  reply: FastifyReply;
};

export type Answer<E extends Endpoint> = E['response'] extends string ? Download : Reply<E>;
export type Action<E extends Endpoint> = (context: Context, call: Call<E>) => Promise<Answer<E>>;

export interface Route {
  endpoint: Endpoint;
  mount: (app: FastifyInstance, context: Context) => void;
}

function languageOf({ headers }: FastifyRequest): Language {
  const wanted = headers['accept-language']?.slice(0, 2).toLowerCase();
  return isLanguage(wanted) ? wanted : 'sv';
}

export function route<E extends Endpoint>(endpoint: E, action: NoInfer<Action<E>>): Route {
  const { method, path, access, params, query, body, response } = endpoint;

  function mount(app: FastifyInstance, context: Context): void {
    app.route<{ Params: { orgId?: string } }>({
      method,
      url: `/api${path}`,
      schema: routeSchema(endpoint),
      bodyLimit: endpoint.maxBodyBytes ?? MAX_BODY_BYTES,
      // Before the body is read, so that a stranger cannot make us take an upload.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const { authorization } = request.headers;
        if (access === 'public' || (access === 'userOrEmail' && authorization === undefined))
          return;
        if (access === 'buyer')
          return request.setDecorator('caller', await authenticateBuyer(context, authorization));
        const caller = await authenticate(context, authorization);
        requireAccess(caller, access, request.params.orgId?.toLowerCase());
        request.setDecorator('caller', caller);
      },
      handler: async (request, reply) => {
        const caller = request.getDecorator('caller');
        const sent = body && parseJson(request.body);
        if (access === 'userOrEmail' && !caller && !('email' in Object(sent)))
          throw new Refusal('unauthenticated', { message: 'Sign in, or give an email.' });
        const call: unknown = {
          params: params && checkInput(params, request.params),
          query: query && checkInput(query, request.query),
          body: body && checkInput(body, sent),
          caller,
          language: languageOf(request),
          request,
          reply,
        };
        /* oxlint-disable typescript/no-unsafe-type-assertion -- the endpoint's schemas made the call, and say which answer it gets */
        const answer: unknown = await action(context, call as Call<E>);
        // Taken last, so that nothing in the answer is later. The app keeps its clock by it.
        reply.header('server-time', context.now().toISOString());
        return typeof response === 'string'
          ? sendDownload(reply, response, answer as Download)
          : answer;
        /* oxlint-enable */
      },
    });
  }
  return { endpoint, mount };
}

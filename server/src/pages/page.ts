/** A page is an address outside `/api` that the server answers with HTML, and that needs no script. */
import { isLanguage, type Language, LANGUAGES } from '@fishing-permits/domain/languages';
import { wordsIn } from '@fishing-permits/domain/words';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Context } from '../context.ts';
import { refusalFor } from '../http/errors.ts';
import type { Route } from '../http/route.ts';
import { layout, type View } from './layout.ts';
import { notice } from './parts.ts';

/** Every page so far shows a secret, so none is stored or indexed. Helmet withholds the referrer. */
const HEADERS = {
  'cache-control': 'private, no-store',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
};

export type Page = Pick<Route, 'mount'>;

interface Address {
  Params: Partial<Record<string, string>>;
  Querystring: { lang?: string };
}

export interface Visit {
  params: Address['Params'];
  language: Language;
  request: FastifyRequest;
}

export type Answer =
  | (View & { status?: number })
  | { redirectTo: string }
  | { file: Buffer; mediaType: string; fileName: string };

/** The reader's choice, then the browser's. As in the app, one who reads none of ours gets English. */
function languageOf(request: FastifyRequest<Address>): Language {
  const choices = [request.query.lang, new Negotiator(request).language(LANGUAGES)];
  return choices.find(isLanguage) ?? 'en';
}

function send(reply: FastifyReply, answer: Answer, language: Language): FastifyReply {
  reply.headers(HEADERS);
  if ('redirectTo' in answer) return reply.redirect(answer.redirectTo, 303);
  if ('file' in answer) {
    const disposition = `inline; filename="${answer.fileName}"`;
    return reply
      .type(answer.mediaType)
      .header('content-disposition', disposition)
      .send(answer.file);
  }
  return reply
    .status(answer.status ?? 200)
    .type('text/html; charset=utf-8')
    .send(layout(answer, language).toString());
}

function failure(status: number, language: Language): Answer {
  const t = wordsIn(language, 'pages');
  return { status, title: t('failed'), content: notice(t('failed'), t('failedMessage')) };
}

export function page(
  url: `/${string}`,
  answer: (context: Context, visit: Visit) => Promise<Answer>,
): Page {
  return {
    mount(app, context) {
      app.route<Address>({
        method: 'GET',
        url,
        schema: { hide: true },
        handler: async (request, reply) => {
          const visit = { params: request.params, language: languageOf(request), request };
          return send(reply, await answer(context, visit), visit.language);
        },
        errorHandler: (error, request, reply) => {
          const language = languageOf(request);
          void send(reply, failure(refusalFor(error, request).status, language), language);
        },
      });
    },
  };
}

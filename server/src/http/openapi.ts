import type { Endpoint } from '@fishing-permits/domain/api/endpoint';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import packageJson from '../../../package.json' with { type: 'json' };
import { toJsonSchema } from './json-schema.ts';

const TEXT = { type: 'string' };
const FILE = { type: 'string', format: 'binary' };
const SAVED = {
  description:
    'With `edit_conflict`: the stored values, or null. An edit’s optional `base` is the values as they were read.',
};
const REFUSAL = {
  description:
    'A refusal. `field` and `reason` name the input at fault and the rule that it broke.',
  type: 'object',
  properties: { code: TEXT, message: TEXT, field: TEXT, reason: TEXT, saved: SAVED },
  required: ['code', 'message'],
};

/** In OpenAPI, an empty requirement says that the token may be left out. */
function securityOf({ access, readsToken }: Endpoint): Pick<FastifySchema, 'security'> {
  if (readsToken || access === 'userOrEmail') return { security: [{ session: [] }, {}] };
  return access === 'public' ? {} : { security: [{ session: [] }] };
}

/** Documents a route. Fastify also shapes replies by it, which drops any field not meant to leave. */
export function routeSchema(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, upload, response } = endpoint;
  return {
    summary,
    description: `Access: ${access}`,
    ...securityOf(endpoint),
    ...(params && { params: toJsonSchema(params.describe()) }),
    ...(query && { querystring: toJsonSchema(query.describe()) }),
    ...(body && { body: toJsonSchema(body.describe()) }),
    ...(upload && {
      consumes: ['multipart/form-data'],
      body: { type: 'object', properties: { file: FILE }, required: ['file'] },
    }),
    response: {
      200:
        typeof response === 'string'
          ? { content: { [response]: { schema: FILE } } }
          : toJsonSchema(response.describe()),
      '4xx': REFUSAL,
    },
  };
}

export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    hideUntagged: false,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fishing permits', version: packageJson.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** Wrong and odd requests for every route, built from the OpenAPI document. */
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMember, createSeller } from '../../test/factories.ts';
import { buy } from '../../test/purchases.ts';
import { startServer } from '../../test/server.ts';

interface Schema {
  type?: string | string[];
  enum?: unknown[];
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}
interface Operation {
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const server = await startServer();
const { paths } = (await server.guest.send({ path: '/api/openapi.json' })).json();
const operations = Object.entries<Record<string, Operation>>(paths)
  .filter(([path]) => path.startsWith('/api/'))
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method} ${path}`,
      method,
      path,
      operation,
    })),
  );

const ODD = [
  null,
  true,
  '',
  ' ',
  '\0',
  '\ud800',
  'x'.repeat(3000),
  "'; --",
  '%_\\',
  '😀\u202e',
  -1,
  0.5,
  2 ** 31,
  1e308,
  [],
  [null],
  [[]],
  {},
  { length: 1 },
  '0000-00-00',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31T23:59:59Z',
];

/** Mostly what the schema asks for, so that requests get past the checks and reach the database. */
function valuesFor(
  schema: Schema,
  name: string,
  known: Record<string, string>,
): fc.Arbitrary<unknown> {
  const { properties, items, minimum = 0, maximum = 20_000 } = schema;
  const today = new Date().toISOString();
  function fitting(): fc.Arbitrary<unknown> {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (properties)
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([key, each]) => [key, valuesFor(each, key, known)]),
        ),
      );
    if (items) return fc.array(valuesFor(items, name, known), { maxLength: 2 });
    if (schema.format) return fc.constant(schema.format === 'date' ? today.slice(0, 10) : today);
    if (schema.pattern?.includes('{12}'))
      return known[name] ? fc.constant(known[name]) : fc.constantFrom(...Object.values(known));
    if (/integer|number/.test(String(schema.type)))
      return fc.constantFrom(minimum, Math.ceil(minimum) + 1, maximum);
    if (String(schema.type).includes('boolean')) return fc.boolean();
    const words = /mail/i.test(name)
      ? 'a@example.com'
      : { from: '01-01', to: '02-29', code: '123456789', holderPhone: '0701740605' }[name];
    return schema.pattern && !words
      ? fc.stringMatching(new RegExp(schema.pattern))
      : fc.constant(words ?? 'Långt lösenord 1');
  }
  const mayBeNull = Array.isArray(schema.type)
    ? [{ weight: 10, arbitrary: fc.constant(null) }]
    : [];
  return fc.oneof(
    { weight: 30, arbitrary: fitting() },
    ...mayBeNull,
    { weight: 5, arbitrary: fc.constantFrom(...ODD) },
    fc.constant(undefined),
  );
}

const asText = (value: unknown) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed(),
  );

test.for(operations)('$name never fails on our side', async ({ method, path, operation }) => {
  const { orgId, areaId, productId } = await createSeller(server);
  const caller = await createMember(server, orgId, 'admin');
  await server.db
    .updateTable('users')
    .set({ isOperator: true })
    .where('id', '=', caller.userId)
    .execute();
  const { id: licenseId, paymentId } = await buy(server, caller, { productId });
  const { id: speciesId } = await server.db
    .selectFrom('species')
    .select('id')
    .executeTakeFirstOrThrow();
  const known = { orgId, areaId, productId, partId: productId, licenseId, paymentId, speciesId };

  const [mediaType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [
    'application/json',
  ];
  const { parameters = [] } = operation;
  const request = fc.record({
    values: fc.tuple(...parameters.map(({ name, schema }) => valuesFor(schema, name, known))),
    body: valuesFor(content?.schema ?? {}, 'body', known),
  });

  await fc.assert(
    fc.asyncProperty(request, async ({ values, body }) => {
      const given = parameters.map((parameter, index) => ({ ...parameter, value: values[index] }));
      const query = given
        .filter((each) => each.in === 'query' && each.value !== undefined)
        .map(({ name, value }) => `${name}=${asText(value)}`);
      const url = `${path.replace(/\{(\w+)\}/g, (_, name) => asText(given.find((each) => each.name === name)!.value))}?${query.join('&')}`;
      const sent =
        method === 'get'
          ? {}
          : { headers: { 'content-type': `${mediaType}; boundary=x` }, body: JSON.stringify(body) };
      const { statusCode, body: reply } = await caller.send({
        method: method as 'get',
        url,
        ...sent,
      });
      expect(statusCode, reply).toBeLessThan(500);
      if (statusCode >= 400)
        expect(JSON.parse(reply)).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
    }),
    { numRuns: Number(process.env.ODD_RUNS ?? 25), endOnFailure: true },
  );
});

import { type Checked, type Endpoint, pathOf, type Reply } from './endpoint.ts';

/** What may be null may also be left out, since null is its default. */
type Loose<Fields> = Partial<Fields> & {
  [Field in keyof Fields as null extends Fields[Field] ? never : Field]: Fields[Field];
};

export type Input<E extends Endpoint> = { [P in keyof Checked<E>]: Loose<Checked<E>[P]> };

export type ApiClient = <E extends Endpoint>(
  endpoint: E,
  ...input: keyof Input<E> extends never ? [] : [Input<E>]
) => Promise<Reply<E>>;

export interface ApiRequest {
  method: Endpoint['method'];
  path: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

/** Calls endpoints with checked types through `send`, which answers with parsed JSON or rejects. */
export function createApiClient(
  send: (request: ApiRequest, endpoint: Endpoint) => Promise<unknown>,
): ApiClient {
  const call = (
    endpoint: Endpoint,
    { params, query, body }: Partial<ApiRequest> & { params?: Record<string, string> } = {},
  ): Promise<unknown> =>
    send({ method: endpoint.method, path: pathOf(endpoint, params), query, body }, endpoint);
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the server shapes replies by the same schemas
  return call as ApiClient;
}

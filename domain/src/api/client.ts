import { type Checked, type Endpoint, pathOf, type Reply } from './endpoint.ts';

/** What may be null may also be left out, since null is its default. */
type Loose<Fields> = Partial<Fields> & {
  [Field in keyof Fields as null extends Fields[Field] ? never : Field]: Fields[Field];
};

export type Input<E extends Endpoint> = { [P in keyof Checked<E>]: Loose<Checked<E>[P]> };

/** An input that would hold only an empty query may be left out. */
export type InputArgs<E extends Endpoint> = keyof Input<E> extends never
  ? []
  : { query: Record<never, never> } extends Input<E>
    ? [Input<E>?]
    : [Input<E>];

export type ApiClient = <E extends Endpoint>(
  endpoint: E,
  ...input: InputArgs<E>
) => Promise<Reply<E>>;

export interface ApiRequest {
  method: Endpoint['method'];
  path: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

type AnyInput = Pick<ApiRequest, 'query' | 'body'> & { params?: Record<string, string> };

export function requestFor(endpoint: Endpoint, { params, query, body }: AnyInput = {}): ApiRequest {
  return { method: endpoint.method, path: pathOf(endpoint, params), query, body };
}

/** Calls endpoints with checked types through `send`, which answers with parsed JSON or rejects. */
export function createApiClient(
  send: (request: ApiRequest, endpoint: Endpoint) => Promise<unknown>,
): ApiClient {
  const call = (endpoint: Endpoint, input?: AnyInput): Promise<unknown> =>
    send(requestFor(endpoint, input), endpoint);
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the server shapes replies by the same schemas
  return call as ApiClient;
}

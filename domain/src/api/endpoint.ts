import { type AnySchema, type InferType, object } from 'yup';
import { id } from '../schemas/fields.ts';

/**
 * Who may call. `member` and `admin` mean of the organization in the path's `:orgId`, or of any
 * organization where the path has none; the action must then check the one that it touches.
 * `buyer` is a user, or a guest with an order's token; the action must keep to what they own.
 * `userOrEmail` is a user, or anyone who sends no token and has an `email` in the body.
 */
export type Access = 'public' | 'buyer' | 'userOrEmail' | 'user' | 'member' | 'admin' | 'operator';

/** One route under `/api`. It drives the server's checks, the OpenAPI document and the typed client. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access: Access;
  /** For a public route whose answer depends on a token, if one is sent. */
  readsToken?: true;
  params?: AnySchema;
  query?: AnySchema;
  body?: AnySchema;
  /** For a body that may be larger than the usual 32 KB. */
  maxBodyBytes?: number;
  /** The body is multipart form data with one `file`. */
  upload?: true;
  /** A schema for JSON, or the media type of a file. */
  response: AnySchema | `${string}/${string}`;
}

/** Gives a file's size, which `Content-Length` does not when the reply is compressed. */
export const FILE_SIZE_HEADER = 'x-file-size';

type Part = 'params' | 'query' | 'body';

/** A request's parts once they have been checked and their defaults filled in. */
export type Checked<E extends Endpoint> = {
  [P in Part as E[P] extends AnySchema ? P : never]: E[P] extends AnySchema
    ? InferType<E[P]>
    : never;
};

export type Reply<E extends Endpoint> = E['response'] extends AnySchema
  ? InferType<E['response']>
  : never;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function pathOf({ path }: Endpoint, params: Record<string, string> = {}): string {
  return `/api${path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params[param] ?? ''))}`;
}

export const idParams = object({ id }).required();
export const orgParams = object({ orgId: id }).required();
export const orgAndIdParams = orgParams.shape({ id });
export const nothing = object({}).required();

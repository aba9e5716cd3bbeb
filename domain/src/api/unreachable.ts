/** No answer came from our server: no connection, a timeout, or a proxy's page in its place. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super('The server could not be reached.', { cause });
  }
}

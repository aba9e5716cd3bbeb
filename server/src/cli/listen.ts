import type { FastifyInstance } from 'fastify';
import { StartupError } from '../startup-error.ts';

/** Resolves to the address, which differs from `port` when that is 0. */
export async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (cause) {
    const code = cause instanceof Error && 'code' in cause ? cause.code : undefined;
    if (code === 'EADDRINUSE')
      throw new StartupError(`Port ${port} is in use. Stop the other program, or set PORT.`);
    if (code === 'EACCES' || code === 'EADDRNOTAVAIL' || code === 'ENOTFOUND')
      throw new StartupError(`Cannot listen on ${host}:${port}. Check HOST and PORT.`);
    throw cause;
  }
}

export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    // Ctrl-C arrives both from the terminal and from npm. With `once`, the second signal would kill
    // the process.
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
    // The channel closes if the launcher in `bin` is killed. An open channel must not keep the
    // process alive by itself.
    process.on('disconnect', resolve);
    process.channel?.unref();
  });
}

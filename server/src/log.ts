import { type Logger, pino } from 'pino';

/** Drivers and SDKs hang rows, parameters and addresses on their errors, so only these parts are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? error.code : undefined;
  return {
    type: error.name,
    code,
    stack: error.stack?.replace(/[^\s<"'(]+@[^\s>"')/]+\.\w+/g, '[address]'),
  };
}

export function createLog(level: string): Logger {
  return pino({ level, base: null, serializers: { err: describeError } });
}

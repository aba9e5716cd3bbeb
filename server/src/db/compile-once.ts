import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database.ts';

/** Stands for an argument while a query is built. No text that Postgres takes starts like this. */
const MARK = '\0';

function argumentName(parameter: unknown): string | null {
  return typeof parameter === 'string' && parameter.startsWith(MARK) ? parameter.slice(1) : null;
}

/**
 * For a hot path, where building a query costs more than running it. `build` runs once for each set
 * of argument names, and is given stand-ins: it may pass them to the query, but never look at them.
 */
export function compileOnce<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const queries = new Map<string, CompiledQuery<Row>>();
  return async (db, args) => {
    const values = new Map(Object.entries(args).filter(([, value]) => value !== undefined));
    const names = [...values.keys()];
    let query = queries.get(names.join());
    if (!query) {
      const standIns = Object.fromEntries(names.map((name) => [name, MARK + name]));
      query = build(db, { ...args, ...standIns }).compile();
      queries.set(names.join(), query);
    }
    const parameters = query.parameters.map((parameter) => {
      const name = argumentName(parameter);
      return name ? values.get(name) : parameter;
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database.ts';

/** Stands for the argument while the query is built. */
const ARGUMENT = 'the argument';

/** For a look-up by one value on a hot path, where building the query costs more than running it. */
export function compileOnce<Row>(
  build: (db: Db, value: string) => Compilable<Row>,
): (db: Db, value: string) => Promise<Row | undefined> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, value) => {
    compiled ??= build(db, ARGUMENT).compile();
    const parameters = compiled.parameters.map((parameter) =>
      parameter === ARGUMENT ? value : parameter,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows[0];
  };
}

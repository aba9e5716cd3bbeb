import { sql } from 'kysely';

/** Whether a log is about its card's holder. Whoever showed a forged code may be anybody. */
export const isOfHolder = sql<boolean>`server_result <> 'not_found'`;

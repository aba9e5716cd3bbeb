import { sql } from 'kysely';

/** One row for each catch of each report: the report as `r`, and the catch as `c`. */
export const REPORTED_CATCHES = sql`
  catch_reports r
  cross join jsonb_to_recordset(r.catches)
    as c ("speciesId" uuid, count integer, released boolean, "lengthCm" double precision)`;

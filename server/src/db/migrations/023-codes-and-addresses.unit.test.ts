import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { btree_gin } from '@electric-sql/pglite/contrib/btree_gin';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { Kysely, PGliteDialect } from 'kysely';
import { expect, test } from 'vitest';
import type { Tables } from '../tables.ts';
import { migrate } from '../migrate.ts';

const RELEASE = new URL('../../../test/fixtures/0.1.0/database.sql', import.meta.url);

test('an address that 0.1.0 kept in punycode is respelled, and mailed codes keep their use', async () => {
  const pglite = new PGlite({ extensions: { pg_trgm, btree_gin } });
  await using db = new Kysely<Tables>({ dialect: new PGliteDialect({ pglite }) });
  await pglite.exec(`${readFileSync(RELEASE, 'utf8')}; set search_path = public;
    insert into users (email, display_name) values ('kassor@xn--fiskevrd-f0a.example', 'Kassör');
    insert into email_codes (email, seed, expires_at)
    values ('kassor@xn--fiskevrd-f0a.example', '', now()), ('ny@example.com', '', now())`);

  await migrate(db);
  const { rows } = await pglite.query(
    'select email, purpose, display_name from email_codes left join users using (email) order by 1',
  );
  expect(rows).toEqual([
    { email: 'kassor@fiskevård.example', purpose: 'reset', display_name: 'Kassör' },
    { email: 'ny@example.com', purpose: 'signUp', display_name: null },
  ]);
}, 60_000);

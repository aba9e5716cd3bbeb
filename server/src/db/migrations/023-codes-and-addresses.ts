import { normalizeEmail } from '@fishing-permits/domain/email-address';
import { type Kysely, sql } from 'kysely';

const ADDRESS_COLUMNS = [
  ['users', 'email'],
  ['sign_ups', 'email'],
  ['email_codes', 'email'],
  ['invitations', 'email'],
  ['issued_licenses', 'email'],
  ['queued_mail', 'recipient'],
  ['demo_mail', 'recipient'],
  ['audit_events', 'subject'],
] as const;

/** No two rows can meet, since the readable spelling was refused until this migration. */
async function respellPunycode(db: Kysely<Record<string, Record<string, string>>>): Promise<void> {
  for (const [table, column] of ADDRESS_COLUMNS) {
    const rows = await db
      .selectFrom(table)
      .select(sql.ref<string>(column).as('address'))
      .distinct()
      .where(column, '~', '^\\S+@\\S*xn--\\S+$')
      .execute();
    for (const { address } of rows)
      await db
        .updateTable(table)
        .set({ [column]: normalizeEmail(address) })
        .where(column, '=', address)
        .execute();
  }
}

export const codesAndAddresses = [
  // An address with an account could only have been mailed a code for a new password.
  `alter table email_codes add purpose text not null default 'signUp'`,
  `update email_codes set purpose = 'reset' where email in (select email from users)`,
  `alter table email_codes alter purpose drop default,
    drop constraint email_codes_pkey, add primary key (email, purpose)`,

  respellPunycode,
];

import type { Language } from '@fishing-permits/domain/languages';
import type { Generated } from 'kysely';
import type { Timestamp, TimestampWithDefault } from '../columns.ts';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    displayName: string;
    language: Generated<Language>;
    isOperator: Generated<boolean>;
    createdAt: TimestampWithDefault;
  };
  sessions: { id: Generated<string>; userId: string; expiresAt: Timestamp };
}

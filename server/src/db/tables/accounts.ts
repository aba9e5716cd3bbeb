import type { Language } from '@fishing-permits/domain/languages';
import type { Generated, GeneratedAlways } from 'kysely';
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
  knownNetworks: { digest: string; userId: string; expiresAt: Timestamp };
  deletedUsers: { id: string };
  signUps: {
    email: string;
    passwordHash: string | null;
    displayName: string;
    language: Language;
    requestedAt: Timestamp;
  };
  emailCodes: {
    email: string;
    seed: string;
    tries: Generated<number>;
    isLong: Generated<boolean>;
    expiresAt: Timestamp;
  };
  queuedMail: {
    id: Generated<string>;
    recipient: string;
    subject: string;
    text: string;
    language: Language;
    /** The license whose PDF is attached. */
    permitId: string | null;
    queuedAt: Timestamp;
    expiresAt: Timestamp;
  };
  demoMail: {
    id: string;
    position: GeneratedAlways<number>;
    recipient: string;
    subject: string;
    text: string;
    fileNames: string[];
    sentAt: Timestamp;
  };
}

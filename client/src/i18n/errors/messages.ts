import type { Language } from '@fishing-permits/domain/languages';

/** Words for every code in one of the domain's error files. Each says what to do next. */
export type Messages<Errors> = Record<keyof Errors, Record<Language, string>>;

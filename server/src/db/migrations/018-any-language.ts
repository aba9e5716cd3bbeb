/** The API checks a language against `LANGUAGES`, so a new one needs no migration. */
export const anyLanguage = [`alter table users drop constraint users_language_check`];

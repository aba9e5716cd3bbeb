import { LIMITS, line } from '@fishing-permits/domain/schemas/fields';

/** Words from a file, or its name, made fit to show and store. May be empty. */
export function toName(words: string): string {
  return line.cast(words).slice(0, LIMITS.name).toWellFormed();
}

import type { bookErrors } from '@fishing-permits/domain/api/errors/books';
import type { Messages } from './messages';

export const bookMessages: Messages<typeof bookErrors> = {};

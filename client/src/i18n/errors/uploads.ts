import type { uploadErrors } from '@fishing-permits/domain/api/errors/uploads';
import type { Messages } from './messages';

export const uploadMessages: Messages<typeof uploadErrors> = {};

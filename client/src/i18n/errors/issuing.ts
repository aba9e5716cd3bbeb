import type { issuingErrors } from '@fishing-permits/domain/api/errors/issuing';
import type { Messages } from './messages';

export const issuingMessages: Messages<typeof issuingErrors> = {};

import type { inspectionErrors } from '@fishing-permits/domain/api/errors/inspection';
import type { Messages } from './messages';

export const inspectionMessages: Messages<typeof inspectionErrors> = {
  unreadable_code: { en: 'Unreadable code', sv: 'Oläslig kod', de: 'Unlesbarer Code' },
};

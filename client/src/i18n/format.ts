import { type Format, formatIn } from '@fishing-permits/domain/format';
import { useLanguage } from './language';

export function useFormat(): Format {
  return formatIn(useLanguage());
}

import { useFormat } from './format';
import { useWords } from './use-words';

/** The yup tests that have words of their own. The server sends a test's name as `reason`. */
const RULES = ['required', 'oneOf', 'email', 'phone', 'url', 'day', 'integer', 'number'] as const;
const LIMITED_TYPES = ['string', 'number', 'array'] as const;

export interface BrokenRule {
  name: string;
  /** The yup type of the field. */
  type?: string;
  /** The bound of a `min` or `max` rule. */
  limit?: number;
  formatLimit?: (limit: number) => string;
}

/** Says beside a field what is wrong with it. */
export function useDescribeRule(): (rule: BrokenRule) => string {
  const t = useWords('fieldErrors');
  const format = useFormat();

  return ({ name, type, limit, formatLimit = format.number }) => {
    const limited = LIMITED_TYPES.find((each) => each === type);
    if (limited && limit !== undefined && (name === 'min' || name === 'max')) {
      return t(`limits.${limited}.${name}`, { limit: formatLimit(limit) });
    }
    if (name === 'optionality' || name === 'nullable') return t('rules.required');
    if (name === 'typeError' && type === 'number') return t('rules.number');
    return t(`rules.${RULES.find((rule) => rule === name) ?? 'invalid'}`);
  };
}

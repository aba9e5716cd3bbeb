import { useFormat } from './format';
import { defineStrings, useStrings } from './use-strings';

/** Keyed by the name of the yup test that failed, which the server sends as `reason`. */
const byName = defineStrings({
  en: {
    required: 'Fill this in.',
    oneOf: 'Choose one of the options.',
    email: 'Enter an email address, such as name@example.com.',
    phone: 'Enter a phone number, such as +46 70 123 45 67.',
    url: 'Enter a web address that starts with https://.',
    day: 'Choose a date.',
    integer: 'Enter a whole number.',
    number: 'Enter a number.',
    invalid: 'This cannot be used. Check what you entered.',
  },
  sv: {
    required: 'Fyll i det här.',
    oneOf: 'Välj ett av alternativen.',
    email: 'Skriv en e-postadress, till exempel namn@example.com.',
    phone: 'Skriv ett telefonnummer, till exempel 070-123 45 67.',
    url: 'Skriv en webbadress som börjar med https://.',
    day: 'Välj ett datum.',
    integer: 'Skriv ett heltal.',
    number: 'Skriv ett tal.',
    invalid: 'Det här går inte att använda. Kontrollera det du skrev.',
  },
  de: {
    required: 'Bitte ausfüllen.',
    oneOf: 'Wähle eine der Möglichkeiten.',
    email: 'Gib eine E-Mail-Adresse ein, etwa name@example.com.',
    phone: 'Gib eine Telefonnummer ein, etwa +49 151 2345678.',
    url: 'Gib eine Webadresse ein, die mit https:// beginnt.',
    day: 'Wähle ein Datum.',
    integer: 'Gib eine ganze Zahl ein.',
    number: 'Gib eine Zahl ein.',
    invalid: 'Das ist ungültig. Prüfe deine Eingabe.',
  },
});

const byLimit = defineStrings({
  en: {
    'string.min': 'Use at least {{limit}} characters.',
    'string.max': 'Use at most {{limit}} characters.',
    'number.min': 'Enter {{limit}} or more.',
    'number.max': 'Enter {{limit}} or less.',
    'array.min': 'Choose at least {{limit}}.',
    'array.max': 'Choose at most {{limit}}.',
  },
  sv: {
    'string.min': 'Använd minst {{limit}} tecken.',
    'string.max': 'Använd högst {{limit}} tecken.',
    'number.min': 'Ange minst {{limit}}.',
    'number.max': 'Ange högst {{limit}}.',
    'array.min': 'Välj minst {{limit}}.',
    'array.max': 'Välj högst {{limit}}.',
  },
  de: {
    'string.min': 'Verwende mindestens {{limit}} Zeichen.',
    'string.max': 'Verwende höchstens {{limit}} Zeichen.',
    'number.min': 'Gib mindestens {{limit}} ein.',
    'number.max': 'Gib höchstens {{limit}} ein.',
    'array.min': 'Wähle mindestens {{limit}}.',
    'array.max': 'Wähle höchstens {{limit}}.',
  },
});

export interface BrokenRule {
  name: string;
  /** The yup type of the field. */
  type?: string;
  /** The bound of a `min` or `max` rule. */
  limit?: number;
  formatLimit?: (limit: number) => string;
}

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return Object.hasOwn(table, key);
}

/** Says beside a field what is wrong with it. */
export function useDescribeRule(): (rule: BrokenRule) => string {
  const named = useStrings(byName);
  const limited = useStrings(byLimit);
  const format = useFormat();

  return ({ name, type, limit, formatLimit = format.number }) => {
    const limitKey = `${type}.${name}`;
    if (limit !== undefined && isKeyOf(byLimit.english, limitKey)) {
      return limited(limitKey, { limit: formatLimit(limit) });
    }
    if (name === 'optionality' || name === 'nullable') return named('required');
    if (name === 'typeError' && type === 'number') return named('number');
    return named(isKeyOf(byName.english, name) ? name : 'invalid');
  };
}

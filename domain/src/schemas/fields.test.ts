import { expect, test } from 'vitest';
import * as exported from './fields.ts';

const fields = { ...exported };

test.each([
  ['name', '  Åsa \t Öberg\n', 'Åsa Öberg'],
  ['name', 'Åsa'.normalize('NFD'), 'Åsa'],
  ['name', '\u202aÅsa \u200b Öberg\u202c', 'Åsa Öberg'],
  ['name', 'Åsa\u0000Öberg', 'Åsa Öberg'],
  ['name', 'O’Brien-Núñez <b>', 'O’Brien-Núñez <b>'],
  ['optionalLine', ' ', null],
  ['optionalLine', '\u200b', null],
  ['optionalLine', undefined, null],
  ['text', ' Ett spö.\n\nIngen mask. ', 'Ett spö.\n\nIngen mask.'],
  ['text', 'Ett spö.\r\nIngen\u0000 mask.', 'Ett spö.\nIngen mask.'],
  ['text', '', ''],
  ['email', ' Asa.Oberg+fiske@Example.SE ', 'asa.oberg+fiske@example.se'],
  ['email', 'Kassor@FiskevÅrd.example'.normalize('NFD'), 'kassor@fiskevård.example'],
  ['email', 'kassor@XN--fiskevrd-f0a.example', 'kassor@fiskevård.example'],
  ['email', 'anna@ｅｘａｍｐｌｅ.se', 'anna@example.se'],
  ['email', 'anna@xn--example-x.se', 'anna@xn--example-x.se'],
  ['email', 'anna@xn--ls8h.example', 'anna@xn--ls8h.example'],
  ['phone', '070-123 45 67', '0701234567'],
  ['phone', '+46 (0)70–123 45 67', '+46701234567'],
  ['phone', '0049 (0) 30/123456', '+4930123456'],
  ['phone', '\u202a+46 (0)70 123 45 67\u202c', '+46701234567'],
  ['phone', '(08) 123 456', '08123456'],
  ['phone', ' ', null],
  ['id', '0197A1B2-C3D4-7E5F-8A9B-0C1D2E3F4A5B', '0197a1b2-c3d4-7e5f-8a9b-0c1d2e3f4a5b'],
  ['day', '2028-02-29', '2028-02-29'],
  ['timestamp', '2027-06-01T12:00:00.123+02:00', '2027-06-01T12:00:00.123+02:00'],
])('%s takes %j as %j', (field, typed, clean) => {
  expect(fields[field].validateSync(typed)).toBe(clean);
});

test.each([
  ['name', ' \u200b ', 'required'],
  ['name', 'x'.repeat(fields.LIMITS.name + 1), 'max'],
  ['name', { first: 'Åsa' }, 'typeError'],
  ['email', 'asa@', 'email'],
  ['email', 'a@example.se, b@example.se', 'email'],
  ['email', 'a@example.se\r\nBcc: b@example.se', 'email'],
  ['email', 'åsa@example.se', 'email'],
  ['email', 'asa@fiske–vård.example', 'email'],
  ['email', `asa@${'å'.repeat(60)}.example`, 'email'],
  ['phone', '112', 'phone'],
  ['phone', 'ring mig', 'phone'],
  ['id', '0197a1b2', 'matches'],
  ['day', '2027-02-29', 'day'],
  ['day', '01/06/2027', 'day'],
  ['timestamp', '2027-06-01T12:00:00', 'timestamp'],
  ['timestamp', '2027-02-30T12:00:00Z', 'timestamp'],
  ['count', 1.5, 'integer'],
  ['count', -1, 'min'],
  ['latitude', 91, 'max'],
])('%s refuses %j as %s', (field, typed, type) => {
  expect(() => fields[field].validateSync(typed)).toThrow(expect.objectContaining({ type }));
});

test('translations keep only the text that was given', () => {
  const schema = fields.translationsOf({ name: fields.name, rules: fields.text });
  const typed = {
    en: { name: ' Day  permit', rules: ' ' },
    de: { name: '' },
    fr: { name: 'Jour' },
  };
  expect(schema.validateSync(typed, { stripUnknown: true })).toEqual({
    en: { name: 'Day permit' },
    de: {},
  });
  expect(schema.validateSync(undefined)).toEqual({});
});

test.each(Object.keys(fields).filter((key) => fields[key].validateSync))(
  '%s refuses an object or a list without crashing',
  (field) => {
    for (const value of [{}, [], [{}]]) expect(fields[field].isValidSync(value)).toBe(false);
  },
);

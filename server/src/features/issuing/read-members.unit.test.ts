import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { spreadsheet } from '../books/spreadsheet.ts';
import { readMembers } from './read-members.ts';

const HOLDERS = [
  { holderName: 'Åsa Öberg', email: 'asa@example.com', holderPhone: '0701740605' },
  { holderName: 'Bo Ek', email: null, holderPhone: null },
];
const read = (text: string) => readMembers(Buffer.from(text));
const SWEDISH = 'Namn;E-post;Telefon\r\nÅsa Öberg;ASA@example.com ;070-174 06 05\r\nBo Ek;;\r\n';

test.for([
  ['Windows-1252', iconv.encode(SWEDISH, 'win1252')],
  ['UTF-8 with a mark', Buffer.from(`\ufeff${SWEDISH}`)],
  ['Unicode text with tabs', Buffer.from(`\ufeff${SWEDISH.replaceAll(';', '\t')}`, 'utf16le')],
  [
    'commas and quotes',
    Buffer.from('"E-mail","Full name",Phone\n"asa@example.com","Åsa Öberg",701740605\n,Bo Ek,'),
  ],
  [
    'a title, empty rows and more columns',
    Buffer.from(
      'sep=;\nMedlemmar, 2027\n;;\nNr;FÖRNAMN;Efternamn;Mobil;Tel;Mejladress\n1;Åsa;Öberg;;0701740605;asa@example.com\n;;;\n\n2;Bo;Ek\n',
    ),
  ],
  [
    '"Namn" beside a surname',
    Buffer.from('Namn;Efternamn;Epost;Tfn\nÅsa;Öberg;asa@example.com;0701740605\nBo;Ek;;'),
  ],
] as const)('a list with %s is read', async ([, content]) => {
  expect(await readMembers(content)).toEqual({ holders: HOLDERS, badRows: [] });
});

test('a workbook is read, with the 0 that Excel dropped from a phone number', async () => {
  const { content } = await spreadsheet('xlsx', 'members', [
    ['Medlemmar'],
    ['Namn', 'E-post', 'Mobil'],
    ['Åsa Öberg', 'asa@example.com', 701_740_605],
    ['Bo Ek'],
  ]);
  expect(await readMembers(await buffer(content))).toEqual({ holders: HOLDERS, badRows: [] });
});

test('half a name that lies inside the other half is kept', async () => {
  expect((await read('Förnamn;Namn\nErik;Eriksson\nErik;Erik Ek')).holders).toMatchObject([
    { holderName: 'Erik Eriksson' },
    { holderName: 'Erik Ek' },
  ]);
});

test('namesakes are told apart by their phones', async () => {
  expect((await read('Namn;Telefon\nBo Ek;0701740605\nBo Ek;0701740606')).holders).toHaveLength(2);
});

test('each bad row is named by the number that Excel shows', async () => {
  const { badRows } = await read(
    'Lista\nNamn;E-post;Telefon\nBo Ek;bo@;\n\n;x@example.com;\nEva;;ring mig\nUlf;;\nulf;;\nEk;Bo;;070\nTotalt: 5\n---\n',
  );
  expect(badRows).toMatchObject([
    { row: 3, field: 'email', value: 'bo@' },
    { row: 5, field: 'holderName' },
    { row: 6, field: 'holderPhone', value: 'ring mig' },
    { row: 8, field: 'duplicate', value: 'ulf' },
    { row: 9 },
    { row: 10, field: 'holderName' },
    { row: 11, field: 'holderName' },
  ]);
});

test.for([
  ['Bo Ek;bo@example.com', 'no_name_column'],
  ['Namn;Namn\nBo;Ek', 'ambiguous_columns'],
  ['Namn\n\n', 'no_members'],
  [`Namn\n${'Bo\n'.repeat(2001)}`, 'too_many_members'],
  ['\0\x01binary', 'not_a_member_list'],
])('file %# is refused with its cause', async ([text, code]) => {
  await expect(read(text!)).rejects.toMatchObject({ code });
});

test('an address at a domain with å is read, and is the same in punycode', async () => {
  const list = 'Namn;E-post\nBo Ek;bo@Fiskevård.example\nBo Ek;bo@xn--fiskevrd-f0a.example';
  expect(await read(list)).toMatchObject({
    holders: [{ email: 'bo@fiskevård.example' }],
    badRows: [{ field: 'duplicate' }],
  });
});

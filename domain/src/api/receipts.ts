import { object } from 'yup';
import { language, listOf, plain } from '../schemas/fields.ts';
import { endpoint, idParams } from './endpoint.ts';

/** Without it, `Accept-Language` decides. */
const inLanguage = object({ language: language.optional() });

export const listReceipts = endpoint({
  method: 'GET',
  path: '/licenses/:id/receipts',
  summary: 'Read a license’s receipt and credit notes, as its owner or the seller’s admin',
  access: 'buyer',
  params: idParams,
  query: inLanguage,
  response: object({
    receipts: listOf(
      object({
        number: plain,
        title: plain,
        lines: listOf(object({ label: plain, value: plain }).required()),
        note: plain.nullable(),
      }).required(),
    ),
  }),
});

export const getPermitPdf = endpoint({
  method: 'GET',
  path: '/licenses/:id/pdf',
  summary: 'Download the printable permit and its receipts, as its owner or the seller’s admin',
  access: 'buyer',
  params: idParams,
  query: inLanguage,
  response: 'application/pdf',
});

/**
 * Mail to a mistyped address is lost without a word, so the likely slips are worth a question. Only
 * the big providers' long names are guessed at, since a short one is a letter from many real domains.
 */
import { normalizeEmail } from './email-address.ts';

/** These give addresses under no other ending. */
const ONLY_COM = ['gmail', 'googlemail', 'icloud'];
const PROVIDERS = [...ONLY_COM, 'hotmail', 'outlook', 'yahoo', 'protonmail', 'bredband', 'comhem'];
/** Real, though one slip from a provider. */
const NEIGHBOURS = /^([^fghv]?mail|.?cloud|breiband|bredband2)$/;
/** No country or registry has these. */
const SLIPS_FOR_COM = /^(con|c[ilp]m|cmo|ocm|[vx]om|ccom|coom|com[emn])$/;
/** Colombia, Cameroon and Oman, which are real anywhere but after a provider's name. */
const SHORT_OF_COM = /^(co|cm|om)$/;

/** Whether they differ by at most one letter that is added, dropped, replaced or swapped with the next. */
function isWithinOneSlip(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at += 1;
  const [rest, meantRest] = [typed.slice(at), meant.slice(at)];
  return (
    rest.slice(1) === meantRest ||
    rest === meantRest.slice(1) ||
    rest.slice(1) === meantRest.slice(1) ||
    rest.charAt(1) + rest.charAt(0) + rest.slice(2) === meantRest
  );
}

function likelyDomain(domain: string): string {
  const [name = '', ...rest] = domain.split('.');
  const ending = rest.join('.');
  // gmail.example.org is somebody's own server, but yahoo.co.uk is Yahoo.
  const isOwn = rest.length > 1 && !/^com?\./.test(ending);
  const provider = PROVIDERS.find(
    (each) => name === each || (isWithinOneSlip(name, each) && !NEIGHBOURS.test(name)),
  );
  if (isOwn) return domain;
  if (!provider) return SLIPS_FOR_COM.test(ending) ? `${name}.com` : domain;

  const isCom =
    ONLY_COM.includes(provider) || SLIPS_FOR_COM.test(ending) || SHORT_OF_COM.test(ending);
  return [provider, isCom ? 'com' : ending].filter(Boolean).join('.');
}

/** Null for an address that looks right. Ask about any other, and let the user keep it. */
export function doubtEmail(address: string): { suggestion: string | null } | null {
  const [mailbox, domain = ''] = normalizeEmail(address.trim()).split('@');
  const likely = likelyDomain(domain);
  if (!/\.[^.]{2,}$/.test(likely)) return { suggestion: null };
  return likely === domain ? null : { suggestion: `${mailbox}@${likely}` };
}

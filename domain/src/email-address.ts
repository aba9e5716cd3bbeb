/**
 * A domain such as fiskevård.example has a second spelling, in punycode, which browsers' email fields
 * send. Addresses are kept and shown in the spelling that people read.
 */
import punycode from 'punycode/punycode.js';

const READABLE_DOMAIN = /^[\p{L}\p{M}\p{N}.-]+$/u;

function fold(domain: string): string {
  return domain.normalize('NFKC').toLowerCase();
}

/** Punycode that no readable domain would be spelled as is left alone, or it could pass for another. */
function readable(domain: string): string {
  try {
    const decoded = punycode.toUnicode(domain);
    const isSame = punycode.toASCII(fold(decoded)) === punycode.toASCII(domain);
    return isSame && READABLE_DOMAIN.test(decoded) ? decoded : domain;
  } catch {
    return domain;
  }
}

/** One spelling for each mailbox. */
export function normalizeEmail(address: string): string {
  return address.toLowerCase().replace(/[^@]+$/, (domain) => readable(fold(domain)));
}

/** As mail servers know it. What is no domain stays as it is. */
export function asciiEmail(address: string): string {
  return address.replace(/[^@]+$/, (domain) =>
    READABLE_DOMAIN.test(domain) ? punycode.toASCII(domain) : domain,
  );
}

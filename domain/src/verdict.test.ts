import * as fc from 'fast-check';
import { encode } from 'uqr';
import { describe, expect, test } from 'vitest';
import { testSigner } from '../test/signer.ts';
import { codeHash, readCode, signCodes } from './qr-code.ts';
import { verdictWarnings } from './verdict-warnings.ts';
import { judge } from './verdict.ts';

const signer = testSigner('current');
const uuid = (digit: number) => `${String(digit).repeat(8)}-0000-4000-8000-000000000000`;
const [OURS, THEIRS] = [uuid(1), uuid(2)];
const now = new Date('2027-06-10T12:00:00Z');
const facts = {
  cardNumber: '123456789',
  orgId: OURS,
  areaId: uuid(3),
  productId: uuid(4),
  holderName: 'Áile Sárá Öberg',
  validFrom: '2027-06-10T10:00:00.000Z',
  validTo: '2027-06-11T10:00:00.000Z',
  revision: 0,
};
const { qrCode, qrPayload } = signCodes(facts, signer);
const record = { ...facts, status: 'paid', codeHashes: [qrCode, qrPayload].map(codeHash) };

function check(text: string, evidence = {}) {
  const code = readCode(text);
  const known = {
    record: undefined,
    source: 'cache' as const,
    orgIds: [OURS],
    publicKeys: [testSigner('next').publicKey, signer.publicKey],
    now,
    ...evidence,
  };
  return code
    ? judge(code, {
        ...known,
        record: code.cardNumber === facts.cardNumber ? known.record : undefined,
      })
    : { result: 'unreadable' };
}

describe('a code', () => {
  test('starts with the card number, the end in epoch seconds and a signature', () => {
    expect(qrPayload).toMatch(/^123456789\.1812708000\.[\w-]{22}$/);
    expect(qrCode.startsWith(`${qrPayload}.`)).toBe(true);
  });

  test('fits QR version 12 at level M whatever the name, and gives back its start', async () => {
    await fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 100, size: 'max' }),
        (holderName) => {
          const code = signCodes({ ...facts, holderName }, signer).qrCode;
          expect(encode(code, { ecc: 'M' }).version).toBeLessThanOrEqual(12);
          const shown = check(code).license.holderName;
          expect(shown === holderName || holderName.startsWith(shown.slice(0, -1))).toBe(true);
        },
      ),
      { numRuns: 40 },
    );
  });

  test.for(['123456789', ' 123 456 789\n', '12-34-56\u00a078.9', '１２３４５６７８９'])(
    'may be typed as %j',
    (typed) => {
      expect(check(typed, { record }).result).toBe('valid');
    },
  );

  test.for(['', '12345678', 'https://example.com', `${qrPayload}.`, `x${qrCode}`])(
    '%j is unreadable',
    (junk) => {
      expect(readCode(junk)).toBeNull();
    },
  );

  test('is never Valid with any one character changed', () => {
    const neighbours = (character: string) => [
      String.fromCharCode(character.charCodeAt(0) + 1),
      character === '7' ? '8' : '7',
    ];
    for (const code of [qrCode, qrPayload]) {
      for (const [at, character] of code.split('').entries()) {
        for (const other of neighbours(character)) {
          const altered = code.slice(0, at) + other + code.slice(at + 1);
          for (const cached of [record, undefined]) {
            expect(['not_found', 'unreadable'], altered).toContain(
              check(altered, { record: cached }).result,
            );
          }
        }
      }
    }
  });
});

describe('the verdict', () => {
  const renamed = { ...facts, holderName: 'Rättat Namn', revision: 1 };
  const newerCode = signCodes(renamed, signer).qrCode;
  const strangersKey = signCodes(facts, testSigner('unknown')).qrCode;
  const revoked = { ...record, status: 'revoked', revision: 1 };
  const laterEnd = (code: string) => code.replace('1812708000', '1912708000');

  test.for([
    ['2027-06-10T09:59:59.999Z', 'not_yet_valid'],
    [facts.validFrom, 'valid'],
    ['2027-06-11T09:59:59.999Z', 'valid'],
    [facts.validTo, 'expired'],
  ])('at %s is %s, from the cache and from the proof alone', ([instant, result]) => {
    for (const cached of [record, undefined]) {
      expect(check(qrCode, { record: cached, now: new Date(instant) })).toMatchObject({
        result,
        license: facts,
      });
    }
  });

  test('on an altered code is not found, worded as altered, in both forms', () => {
    const altered = { result: 'not_found', doubt: 'altered' };
    expect(check(laterEnd(qrCode), { record })).toEqual(altered);
    expect(check(laterEnd(qrCode))).toEqual(altered);
    expect(check(laterEnd(qrPayload), { record })).toEqual(altered);
  });

  test('is Revoked if the cache says so, whatever the proof’s revision', () => {
    for (const code of [qrCode, qrPayload, newerCode, facts.cardNumber]) {
      expect(check(code, { record: { ...record, status: 'revoked' } }).result).toBe('revoked');
    }
  });

  test('follows the higher revision, so an older code resolves to the current record', () => {
    expect(check(newerCode, { record }).license.holderName).toBe('Rättat Namn');
    expect(check(qrCode, { record: { ...record, ...renamed } }).license.holderName).toBe(
      'Rättat Namn',
    );
    expect(
      check(qrCode, { record: { ...record, ...renamed, codeHashes: [] } }).license.holderName,
    ).toBe('Rättat Namn');
  });

  test('on another seller’s code is Wrong organization and shows no holder, unless the inspector belongs to both', () => {
    expect(check(qrCode, { orgIds: [THEIRS] })).toEqual({ result: 'wrong_org' });
    expect(check(facts.cardNumber, { record, orgIds: [THEIRS], source: 'server' })).toEqual({
      result: 'wrong_org',
    });
    expect(check(qrCode, { orgIds: [THEIRS, OURS] }).result).toBe('valid');
  });

  test('cannot be confirmed offline for what is not cached and has no proof by a known key', () => {
    for (const code of [facts.cardNumber, qrPayload, strangersKey]) {
      expect(check(code)).toEqual({ result: 'not_found', doubt: 'unconfirmed' });
    }
    expect(check(facts.cardNumber, { source: 'server' })).toEqual({ result: 'not_found' });
    expect(check(strangersKey, { source: 'server' })).toEqual({
      result: 'not_found',
      doubt: 'altered',
    });
  });

  describe.for([
    ['a newer layout', `${qrPayload}.Ag${'A'.repeat(398)}`],
    ['a newer layout of the same length', `${qrPayload}.Ag${qrCode.slice(qrPayload.length + 3)}`],
    ['an unknown key', strangersKey],
  ])('on a proof of %s', ([, code]) => {
    test('cannot be confirmed offline, unless the cache has the card as revoked or expired', () => {
      const unconfirmed = { result: 'not_found', doubt: 'unconfirmed' };
      expect(check(code)).toEqual(unconfirmed);
      expect(check(code, { record })).toEqual(unconfirmed);
      expect(check(code, { record: revoked }).result).toBe('revoked');
      expect(check(code, { record, now: new Date(facts.validTo) }).result).toBe('expired');
    });

    test('is altered once the server answers', () => {
      const answer = check(code, { record, source: 'server' });
      expect(answer).toEqual({ result: 'not_found', doubt: 'altered' });
      expect(check(code, { record, answer })).toEqual(answer);
    });
  });

  describe('when a restored server and the cache disagree', () => {
    const moved = { ...record, revision: 1, validFrom: '2027-06-10T18:00:00.000Z' };
    const combined = (code: string, onServer: object | undefined, cached: object | undefined) =>
      check(code, { record: cached, answer: check(code, { record: onServer, source: 'server' }) });

    test.for([
      ['valid', undefined, record],
      ['revoked', undefined, revoked],
      ['revoked', record, revoked],
      ['revoked', { ...moved, revision: 5 }, revoked],
      ['not_yet_valid', record, moved],
    ] as const)('is %s in every form, whichever of them knows more', ([result, less, more]) => {
      for (const code of [qrCode, qrPayload, facts.cardNumber]) {
        expect(combined(code, less, more).result).toBe(result);
        expect(combined(code, more, less).result).toBe(result);
      }
    });

    test('takes a code that only the cache recognises, but never an altered one', () => {
      expect(combined(qrPayload, { ...record, codeHashes: [] }, record).result).toBe('valid');
      for (const code of [qrCode, qrPayload])
        expect(combined(laterEnd(code), record, record).doubt).toBe('altered');
      expect(combined(facts.cardNumber, undefined, undefined)).toEqual({ result: 'not_found' });
    });

    test('leaves it to the server whose licenses the inspector may see', () => {
      expect(check(qrCode, { record, answer: { result: 'wrong_org' } })).toEqual({
        result: 'wrong_org',
      });
      const answer = check(qrCode, { record, source: 'server' });
      expect(check(qrCode, { orgIds: [THEIRS], answer })).toEqual(answer);
    });
  });

  test('stands for a known license after its key is retired', () => {
    expect(check(qrCode, { record, publicKeys: [] }).result).toBe('valid');
  });

  test('warns when today is closed or the inspector is far from the water, but only beside Valid', () => {
    const boundary = {
      type: 'Polygon',
      coordinates: [
        [
          [15, 59],
          [15.1, 59],
          [15.1, 59.1],
          [15, 59],
        ],
      ],
    };
    const area = {
      boundary,
      products: [{ id: facts.productId, closedPeriods: [{ from: '06-10', to: '06-10' }] }],
    };
    const far = { area, now, position: { lat: 58.9, lon: 15 } };
    expect(verdictWarnings(check(qrCode), far)).toEqual(['closed_today', 'far_from_area']);
    expect(
      verdictWarnings(check(qrCode), {
        area,
        now: new Date('2027-06-10T22:00:00Z'),
        position: { lat: 58.995, lon: 15 },
      }),
    ).toEqual([]);
    expect(verdictWarnings(check(qrCode, { now: new Date(facts.validTo) }), far)).toEqual([]);
  });
});

import { sampleArea, sampleId, sampleLicense, sampleProduct } from '@test/samples';
import { coverAt } from './whereabouts';

const now = new Date('2027-10-01T10:00:00Z');
const today = sampleLicense({
  validFrom: '2027-10-01T06:00:00.000Z',
  validTo: '2027-10-02T06:00:00.000Z',
});
const tomorrow = sampleLicense({
  validFrom: '2027-10-02T06:00:00.000Z',
  validTo: '2027-10-03T06:00:00.000Z',
});
const closedPeriods = [{ from: '10-01', to: '11-30' }];
const inClosure = {
  ...today,
  snapshot: { ...today.snapshot, product: sampleProduct({ closedPeriods }) },
};

test.each([
  ['an active license', [tomorrow, today], 'covered'],
  ['one that starts tomorrow', [tomorrow], 'upcoming'],
  ['one that ends this instant', [{ ...today, validTo: now.toISOString() }], 'notCovered'],
  ['a revoked one', [{ ...today, status: 'revoked' as const }], 'notCovered'],
  ['one for another water', [{ ...today, areaId: sampleId(900) }], 'notCovered'],
  ['one in its closed period', [inClosure], 'closed'],
  ['a closed one and an open one', [inClosure, today], 'covered'],
])('cover with %s', (_, licenses, kind) => {
  expect(coverAt(sampleArea(), licenses, now).kind).toBe(kind);
});

test('a water that sells nothing is not reported as a missing license', () => {
  expect(coverAt(sampleArea({ products: [] }), [], now).kind).toBe('notSold');
});

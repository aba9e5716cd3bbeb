import { DAY_MS } from '@fishing-permits/domain/swedish-time';

// Kept here, so that they outlast the modules that a restart loads anew.
const mockPreferences = new Map();
jest.mock('./preferences', () => ({
  getPreference: (key) => mockPreferences.get(key),
  setPreference: (key, value) => mockPreferences.set(key, value),
}));

const NOON = Date.parse('2027-06-10T12:00:00Z');
const MINUTE_MS = 60_000;

let clock;
const startApp = () => jest.isolateModules(() => void (clock = jest.requireActual('./clock')));
const nowMs = () => clock.serverNow().getTime();

function hear(serverMs, { tookMs = 0, caching = 'no-store' } = {}) {
  const headers = { 'server-time': new Date(serverMs).toISOString(), 'cache-control': caching };
  clock.hearServerTime(new Headers(headers), Date.now() - tookMs);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  mockPreferences.clear();
  startApp();
});
afterEach(() => jest.useRealTimers());

test.each([-3 * DAY_MS, -2 * MINUTE_MS, 2 * MINUTE_MS, 3 * DAY_MS])(
  'a device that is %i ms off keeps the server’s time, also after a restart',
  (errorMs) => {
    jest.setSystemTime(NOON + errorMs);
    hear(NOON);
    jest.advanceTimersByTime(DAY_MS);
    startApp();
    expect(nowMs()).toBe(NOON + DAY_MS);
  },
);

test('the time is never earlier than a reply that has arrived, however slowly', () => {
  hear(NOON + 2 * MINUTE_MS, { tookMs: 9000 });
  expect(nowMs()).toBe(NOON + 2 * MINUTE_MS);
});

test('a slow reply, a cached one and a stranger’s leave a right clock alone', () => {
  hear(NOON - 5 * MINUTE_MS, { tookMs: 6 * MINUTE_MS });
  hear(NOON - MINUTE_MS, { caching: 'public, s-maxage=60' });
  clock.hearServerTime(new Headers({ 'cache-control': 'no-store' }), NOON);
  expect(nowMs()).toBe(NOON);
});

test('a clock that is set back without coverage is not corrected twice', () => {
  jest.setSystemTime(NOON + 3 * DAY_MS);
  hear(NOON);
  jest.setSystemTime(NOON + MINUTE_MS);
  expect(nowMs()).toBe(NOON + MINUTE_MS);
  jest.setSystemTime(0);
  expect(nowMs()).toBe(NOON);
});

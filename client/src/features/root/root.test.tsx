import { goOffline, goOnline, seedDevice } from '@test/device';
import { currentHref, renderScreens } from '@test/render';
import { IDS, sampleId, sampleMember, sampleProfile } from '@test/samples';
import { act, screen, userEvent } from '@testing-library/react-native';
import { setLanguage } from '@/i18n/language';
import { Screen } from '@/ui/screen';
import { RequireAdmin, RequireOperator } from '@/features/shell/guards';
import { TabsLayout } from './tabs-layout';

const tabs = ['index', 'map', 'guides', 'licenses', 'inspect', 'account'];
const routes = {
  '(tabs)/_layout': TabsLayout,
  ...Object.fromEntries(
    tabs.map((name) => [`(tabs)/${name}`, () => <Screen tab title={`The ${name} tab`} />]),
  ),
  'sign-in': () => <Screen title="Sign in" />,
  'orgs/[orgId]/books': () => (
    <RequireAdmin>
      <Screen title="Books" backTo="/account" />
    </RequireAdmin>
  ),
  operator: () => (
    <RequireOperator>
      <Screen title="Operator" />
    </RequireOperator>
  ),
};

test('an angler has no Inspect tab, and its address leads elsewhere', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  await renderScreens(routes, '/inspect');
  expect(await screen.findByText('The index tab')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Inspect' })).toBeNull();
});

test('a member gets the Inspect tab, in their language', async () => {
  await seedDevice({ signedInAs: sampleMember('inspector') });
  await renderScreens(routes);
  await act(() => setLanguage('sv'));
  await userEvent.press(await screen.findByRole('tab', { name: 'Tillsyn' }));
  expect(await screen.findByText('The inspect tab')).toBeVisible();
});

test('a guest is sent to sign in, with the way back', async () => {
  await renderScreens(routes, `/orgs/${IDS.org}/books?year=2027`);
  await screen.findByText('Sign in');
  const next = new URL(currentHref(), 'http://localhost').searchParams.get('next');
  expect(next).toBe(`/orgs/${IDS.org}/books?year=2027`);
});

test.each([
  ['an inspector', 'inspector', `/orgs/${IDS.org}/books`],
  ['another organization’s admin', 'admin', `/orgs/${sampleId(77)}/books`],
  ['an admin who is no operator', 'admin', '/operator'],
])('%s is told that the page is not theirs', async (_, role, location) => {
  await seedDevice({ signedInAs: sampleMember(role) });
  await renderScreens(routes, location);
  expect(await screen.findByText('This page is not for your account')).toBeVisible();
});

test('Back has somewhere to go after a deep link', async () => {
  await seedDevice({ signedInAs: sampleMember('admin') });
  await renderScreens(routes, `/orgs/${IDS.org}/books`);
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByText('The account tab')).toBeVisible();
});

test('offline, a screen says when it was last updated', async () => {
  await seedDevice();
  await renderScreens(routes);
  await goOffline();
  expect(await screen.findByText(/^Offline · last updated \d/)).toBeVisible();
  await goOnline();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

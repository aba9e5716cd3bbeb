/** Expo's own `renderRouter` turns on fake timers, under which the store and its sync stand still. */
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, useUnstableGlobalHref } from 'expo-router';
import { getMockContext, type MockContextConfig } from 'expo-router/testing-library';
import { type ComponentType, useEffect } from 'react';
import { RootLayout } from '@/features/root/root-layout';
import { setLanguage } from '@/i18n/language';
import './device';

let href: string | undefined;

/** The path and query that the app is showing. */
export const currentHref = () => href;

function ObservedLayout() {
  const shown = useUnstableGlobalHref();
  useEffect(() => void (href = shown), [shown]);
  return <RootLayout />;
}

async function renderApp(routes: MockContextConfig, location: string) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  await render(<ExpoRoot context={getMockContext(routes)} location={location} />);
  // The toast's live region appears once the store has opened.
  await waitFor(() =>
    expect(screen.container.queryAll(({ props }) => props.role === 'status')).not.toEqual([]),
  );
}

/** The whole app, opened at `location`. */
export function renderRoute(location: string) {
  return renderApp(
    { appDir: `${__dirname}/../src/app`, overrides: { _layout: ObservedLayout } },
    location,
  );
}

/** Only these routes, as `{ 'licenses/[id]': LicenseScreen }`, which loads far less code. */
export function renderScreens(routes: Record<string, ComponentType>, location = '/') {
  return renderApp({ _layout: ObservedLayout, ...routes }, location);
}

afterEach(() => act(() => setLanguage('en')));

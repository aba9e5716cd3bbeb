import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { lazy, type ReactNode, useEffect, useState } from 'react';
import { DataProvider } from '@/data/data-provider';
import { useDeviceValue } from '@/data/device-value';
import { useProfile } from '@/data/session';
import { useIsOnline } from '@/data/sync-status';
import { unfinishedPayment } from '@/data/unfinished-payment';
import { useLoadedLanguage } from '@/i18n/language';
import { keepPageOffline } from '@/platform/page';
import { Afterwards } from '@/ui/afterwards';
import { ConfirmProvider } from '@/ui/confirm';
import { PicturesOnline } from '@/ui/picture';
import { ScreenNotice } from '@/ui/screen';
import { useColors, useScheme } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';
import { LostWritesNotice } from './lost-writes-notice';
import { OfflineBanner } from './offline-banner';
import { StrandedLogsNotice } from './stranded-logs-notice';

const NOTICE = (
  <>
    <OfflineBanner />
    <LostWritesNotice />
    <StrandedLogsNotice />
  </>
);

// The app works without them, so a script that fails to load must not take it down.
const Chores = lazy(() => import('./chores').catch(() => ({ default: () => null })));

/** A visitor's first page need not load the chores. They keep running after a sign-out, to tidy up. */
function ChoresOnceNeeded(): ReactNode {
  const isPaying = useDeviceValue(unfinishedPayment) !== null;
  const isNeeded = useProfile() !== null || isPaying;
  const [wasNeeded, setWasNeeded] = useState(isNeeded);
  if (isNeeded && !wasNeeded) setWasNeeded(true);
  return <Afterwards>{wasNeeded && <Chores />}</Afterwards>;
}

const STACK = <Stack screenOptions={{ headerShown: false }} />;

function Screens(): ReactNode {
  return <PicturesOnline value={useIsOnline()}>{STACK}</PicturesOnline>;
}

export function RootLayout(): ReactNode {
  const { background } = useColors();
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const language = useLoadedLanguage();

  useEffect(() => language && keepPageOffline(language), [language]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
      <StatusBar style="auto" />
      <DataProvider>
        {language && (
          <ToastProvider>
            <ChoresOnceNeeded />
            <ConfirmProvider>
              <ScreenNotice value={NOTICE}>
                <Screens />
              </ScreenNotice>
            </ConfirmProvider>
          </ToastProvider>
        )}
      </DataProvider>
    </ThemeProvider>
  );
}

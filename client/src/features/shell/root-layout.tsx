import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { DataProvider } from '@/data/data-provider';
import { KeepLicensePictures } from '@/features/area/kept-pictures';
import { MailLanguage } from '@/features/account/mail-language';
import { ResumePayment } from '@/features/payments/resume-payment';
import { keepPageOffline } from '@/platform/page';
import { ConfirmProvider } from '@/ui/confirm';
import { ScreenNotice } from '@/ui/screen';
import { useColors, useScheme } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';
import { LostWritesNotice } from './lost-writes-notice';
import { OfflineBanner } from './offline-banner';

const NOTICE = (
  <>
    <OfflineBanner />
    <LostWritesNotice />
  </>
);

export function RootLayout(): ReactNode {
  const { background } = useColors();
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(keepPageOffline, []);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
      <StatusBar style="auto" />
      <DataProvider>
        <MailLanguage />
        <KeepLicensePictures />
        <ToastProvider>
          <ConfirmProvider>
            <ScreenNotice value={NOTICE}>
              <Stack screenOptions={{ headerShown: false }} />
            </ScreenNotice>
            <ResumePayment />
          </ConfirmProvider>
        </ToastProvider>
      </DataProvider>
    </ThemeProvider>
  );
}

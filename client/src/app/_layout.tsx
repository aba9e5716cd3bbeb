export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';
export { Loading as SuspenseFallback } from '@/ui/states';

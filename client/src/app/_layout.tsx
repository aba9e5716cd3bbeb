export { CrashScreen as ErrorBoundary } from '@/features/root/crash-screen';
export { RootLayout as default } from '@/features/root/root-layout';
export { Loading as SuspenseFallback } from '@/ui/states';

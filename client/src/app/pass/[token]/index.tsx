export { KeepPassScreen as default } from '@/features/licenses/keep-pass-screen';

export { LogScreen as default } from '@/features/inspection/log-screen';

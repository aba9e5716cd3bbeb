export { HoldersScreen as default } from '@/features/inspection/holders-screen';

export { GuidesScreen as default } from '@/features/guides/guides-screen';

export { OverviewScreen as default } from '@/features/area-editor/overview-screen';

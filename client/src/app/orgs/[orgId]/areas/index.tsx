export { AreasScreen as default } from '@/features/area-editor/areas-screen';

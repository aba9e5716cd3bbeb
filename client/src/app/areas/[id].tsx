export { AreaScreen as default } from '@/features/area/area-screen';

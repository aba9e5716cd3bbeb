export { BoundaryScreen as default } from '@/features/area-editor/boundary-screen';

export { PreviewScreen as default } from '@/features/area-editor/preview-screen';

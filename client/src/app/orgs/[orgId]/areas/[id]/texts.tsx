export { TextsScreen as default } from '@/features/area-editor/texts-screen';

export { FilesScreen as default } from '@/features/operator/files-screen';

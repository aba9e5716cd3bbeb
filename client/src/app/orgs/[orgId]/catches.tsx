export { CatchesScreen as default } from '@/features/catches/catches-screen';

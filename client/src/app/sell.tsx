export { ApplyScreen as default } from '@/features/seller/apply-screen';

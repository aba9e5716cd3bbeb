export { SellerHomeScreen as default } from '@/features/seller/home-screen';

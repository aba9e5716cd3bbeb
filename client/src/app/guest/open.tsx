export { OpenOrderScreen as default } from '@/features/guests/open-order-screen';

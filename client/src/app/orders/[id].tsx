export { OrderScreen as default } from '@/features/licenses/order-screen';

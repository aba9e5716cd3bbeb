export { redirectSystemPath } from '@/platform/payment-link';

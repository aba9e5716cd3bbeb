export { ReceiptScreen as default } from '@/features/licenses/receipt-screen';

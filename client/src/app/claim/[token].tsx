export { ClaimScreen as default } from '@/features/issuing/claim-screen';

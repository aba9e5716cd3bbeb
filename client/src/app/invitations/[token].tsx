export { InvitationScreen as default } from '@/features/seller/invitation-screen';

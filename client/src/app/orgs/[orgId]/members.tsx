export { MembersScreen as default } from '@/features/seller/members-screen';

export { MailboxScreen as default } from '@/features/sign-in/mailbox-screen';

export { MailAgainScreen as default } from '@/features/guests/mail-again-screen';

export { AuditScreen as default } from '@/features/seller/audit-screen';

export { LicenseScreen as default } from '@/features/licenses/license-screen';

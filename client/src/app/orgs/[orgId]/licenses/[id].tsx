export { SoldLicenseScreen as default } from '@/features/issuing/sold-license-screen';

export { LicensesScreen as default } from '@/features/licenses/licenses-screen';

export { SettingsScreen as default } from '@/features/seller/settings-screen';

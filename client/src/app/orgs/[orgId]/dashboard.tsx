export { DashboardScreen as default } from '@/features/books/dashboard-screen';

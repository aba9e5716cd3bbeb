export { ReportScreen as default } from '@/features/catches/report-screen';

export { InspectScreen as default } from '@/features/inspection/inspect-screen';

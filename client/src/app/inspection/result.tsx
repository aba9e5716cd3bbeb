export { ResultScreen as default } from '@/features/inspection/result-screen';

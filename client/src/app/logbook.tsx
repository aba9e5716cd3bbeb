export { LogbookScreen as default } from '@/features/catches/logbook-screen';

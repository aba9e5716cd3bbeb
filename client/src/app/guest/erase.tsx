export { EraseScreen as default } from '@/features/guests/erase-screen';

export { TabsLayout as default } from '@/features/root/tabs-layout';

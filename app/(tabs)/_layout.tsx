export { TabsLayout as default } from '@/src/components/navigation/TabsLayout';

export { DrillScreen as default } from '@/src/components/practice/DrillScreen';

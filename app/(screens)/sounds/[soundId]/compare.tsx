export { CompareScreen as default } from '@/src/components/compare/CompareScreen';

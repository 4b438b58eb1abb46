export { NotFoundScreen as default } from '@/src/components/navigation/NotFoundScreen';

export { ClassDetailScreen as default } from '@/src/components/class-detail/ClassDetailScreen';

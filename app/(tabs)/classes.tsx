export { ClassesScreen as default } from '@/src/components/classes/ClassesScreen';

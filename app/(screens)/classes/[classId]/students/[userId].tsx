export { StudentScreen as default } from '@/src/components/student-review/StudentScreen';

export { StudentAttemptScreen as default } from '@/src/components/student-review/StudentAttemptScreen';

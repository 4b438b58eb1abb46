export { AttemptReviewScreen as default } from '@/src/components/student-review/AttemptReviewScreen';

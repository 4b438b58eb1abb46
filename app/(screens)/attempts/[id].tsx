export { AttemptReviewScreen as default } from '@/src/components/attempt-review/AttemptReviewScreen';

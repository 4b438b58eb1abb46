export { AttemptHistoryScreen as default } from '@/src/components/progress/AttemptHistoryScreen';

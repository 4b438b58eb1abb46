export { DailyPracticeScreen as default } from '@/src/components/practice/DailyPracticeScreen';

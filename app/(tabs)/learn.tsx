export { LearnScreen as default } from '@/src/components/learn/LearnScreen';

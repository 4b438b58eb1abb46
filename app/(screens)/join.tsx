export { JoinClassScreen as default } from '@/src/components/join/JoinClassScreen';

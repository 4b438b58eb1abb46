export { MyLessonsScreen as default } from '@/src/components/my-lessons/MyLessonsScreen';

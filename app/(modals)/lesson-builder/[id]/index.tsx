export { LessonBuilderScreen as default } from '@/src/components/lesson-builder/LessonBuilderScreen';

export { DraftPreviewScreen as default } from '@/src/components/lesson-builder/DraftPreviewScreen';

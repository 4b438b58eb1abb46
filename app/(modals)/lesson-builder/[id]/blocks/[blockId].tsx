export { BlockEditorScreen as default } from '@/src/components/lesson-builder/block-editor/BlockEditorScreen';

export { BlockEditorScreen as default } from '@/src/components/block-editor/BlockEditorScreen';

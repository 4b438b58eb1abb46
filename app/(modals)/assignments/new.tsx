export { NewAssignmentScreen as default } from '@/src/components/assignment-editor/NewAssignmentScreen';

export { EditAssignmentScreen as default } from '@/src/components/assignment-editor/EditAssignmentScreen';

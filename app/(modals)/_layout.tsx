export { GroupLayout as default } from '@/src/components/navigation/GroupLayout';

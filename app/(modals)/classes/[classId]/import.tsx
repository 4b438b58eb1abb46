export { RosterImportScreen as default } from '@/src/components/roster-import/RosterImportScreen';

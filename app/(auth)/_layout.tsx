export { GroupLayout as default } from '@/src/components/navigation/GroupLayout';

export const unstable_settings = { anchor: 'sign-in' };

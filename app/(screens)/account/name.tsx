export { EditNameScreen as default } from '@/src/components/account/EditNameScreen';

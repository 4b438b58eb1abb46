export { InviteEducatorScreen as default } from '@/src/components/license/InviteEducatorScreen';

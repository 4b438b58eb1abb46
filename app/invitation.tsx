export { InvitationScreen as default } from '@/src/components/mail-links/InvitationScreen';

export { InvitationScreen as default } from '@/src/components/auth/mail-links/InvitationScreen';

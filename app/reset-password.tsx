export { ResetPasswordScreen as default } from '@/src/components/mail-links/ResetPasswordScreen';

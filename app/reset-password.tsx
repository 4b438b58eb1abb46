export { ResetPasswordScreen as default } from '@/src/components/auth/mail-links/ResetPasswordScreen';

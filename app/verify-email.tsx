export { VerifyEmailScreen as default } from '@/src/components/auth/mail-links/VerifyEmailScreen';

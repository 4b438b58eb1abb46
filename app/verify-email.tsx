export { VerifyEmailScreen as default } from '@/src/components/mail-links/VerifyEmailScreen';

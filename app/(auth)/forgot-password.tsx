export { ForgotPasswordScreen as default } from '@/src/components/auth/ForgotPasswordScreen';

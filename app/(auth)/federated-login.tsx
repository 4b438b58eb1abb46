export { FederatedLoginScreen as default } from '@/src/components/auth/FederatedLoginScreen';

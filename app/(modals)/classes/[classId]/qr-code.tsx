export { QrCodeScreen as default } from '@/src/components/class-detail/QrCodeScreen';

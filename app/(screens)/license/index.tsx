export { LicenseScreen as default } from '@/src/components/license/LicenseScreen';

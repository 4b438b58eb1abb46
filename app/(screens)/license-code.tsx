export { LicenseCodeScreen as default } from '@/src/components/license/LicenseCodeScreen';

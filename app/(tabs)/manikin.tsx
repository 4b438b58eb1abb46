export { ManikinScreen as default } from '@/src/components/manikin/ManikinScreen';

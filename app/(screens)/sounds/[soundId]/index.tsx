export { SoundDetailScreen as default } from '@/src/components/sound-detail/SoundDetailScreen';

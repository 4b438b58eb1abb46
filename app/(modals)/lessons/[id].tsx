export { PlayerScreen as default } from '@/src/components/player/PlayerScreen';

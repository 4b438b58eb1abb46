export { VideoScreen as default } from '@/src/components/video/VideoScreen';

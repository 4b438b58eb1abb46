export { DownloadsScreen as default } from '@/src/components/downloads/DownloadsScreen';

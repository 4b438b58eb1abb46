export { SeatHoldersScreen as default } from '@/src/components/license/SeatHoldersScreen';

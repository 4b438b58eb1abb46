export { PlacementScreen as default } from '@/src/components/placement/PlacementScreen';

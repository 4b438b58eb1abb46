export { DashboardScreen as default } from '@/src/components/dashboard/DashboardScreen';

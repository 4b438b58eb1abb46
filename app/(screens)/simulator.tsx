export { SimulatorScreen as default } from '@/src/components/simulator/SimulatorScreen';

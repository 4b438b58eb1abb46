export { Modal as OverlayModal } from 'react-native';

import type {
  ConnectionFailure,
  ConnectionState,
} from '@/src/services/simulator/SimulatorConnection';
import type { FamilyName } from '@/src/theme';

export const statusBadges: Record<
  ConnectionState['status'],
  { label: string; family: FamilyName }
> = {
  disconnected: { label: 'Disconnected', family: 'neutral' },
  connecting: { label: 'Connecting', family: 'warning' },
  connected: { label: 'Connected', family: 'success' },
  error: { label: 'Error', family: 'error' },
};

export const failureNotices: Record<ConnectionFailure, { title: string; message: string }> = {
  timeout: {
    title: 'Simulator did not respond',
    message: 'Reconnect to see what it is playing.',
  },
  dropped: {
    title: 'The connection was lost',
    message: 'The manikin may still be playing. Reconnect to control it.',
  },
  unreachable: {
    title: 'Can’t reach the manikin',
    message:
      'Check that it’s on, that you share its Wi-Fi, and that Bellside may use the local network.',
  },
  malformed: {
    title: 'Can’t read the manikin’s reply',
    message: 'Reconnect. If it happens again, restart the manikin.',
  },
  unsupported_version: {
    title: 'This manikin doesn’t match your app',
    message: 'Update Bellside and the manikin’s software, then reconnect.',
  },
};

export function describeRefusal(code: string): string {
  switch (code) {
    case 'unknown_sound':
      return 'The manikin doesn’t have one of these sounds. Choose another.';
    case 'unknown_site':
      return 'The manikin doesn’t have one of these sites. Reconnect and try again.';
    default:
      return 'The manikin couldn’t do that. Check it and try again.';
  }
}

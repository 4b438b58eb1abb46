import type { ReactElement } from 'react';

import type { ScanText } from '@/src/components/shared/scanner/QrScanner';
import { ScanSection } from '@/src/components/shared/scanner/ScanSection';
import { EmptyState, RowGroup } from '@/src/components/ui';
import type { JoinRequest } from '@/src/data/api';
import { parseJoinInput } from '@/src/services/joinInput';

type Props = { disabled: boolean; onScan: (request: JoinRequest) => void };

const SCAN_TEXT: ScanText = {
  instruction: 'Point the camera at your class’s QR code.',
  otherCode: 'That QR code isn’t for a Bellside class.',
  alternative: 'Enter the class code below',
};

export function JoinScanner({ disabled, onScan }: Props): ReactElement {
  return (
    <ScanSection
      text={SCAN_TEXT}
      parseCode={parseJoinInput}
      onScan={onScan}
      renderPrompt={(startCamera) => (
        <RowGroup>
          <EmptyState
            icon="qrcode-scan"
            title="Scan your class’s code"
            message="Your school’s license unlocks every sound and lesson."
            action={{ label: 'Scan QR code', disabled, onPress: startCamera }}
          />
        </RowGroup>
      )}
    />
  );
}

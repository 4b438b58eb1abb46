import { type ReactElement, useState } from 'react';

import type { ScanText } from '@/src/components/shared/scanner/QrScanner';
import { ScanSection } from '@/src/components/shared/scanner/ScanSection';
import { Button, TextField } from '@/src/components/ui';
import { parseAddress, parsePairingCode } from '@/src/services/simulator/address';

type Props = { initialAddress?: string; onSubmit: (host: string) => void };

const SCAN_TEXT: ScanText = {
  instruction: 'Point at the manikin’s QR code.',
  otherCode: 'That QR code isn’t for a manikin.',
  alternative: 'Enter the address below',
};

export function PairingForm({ initialAddress = '', onSubmit }: Props): ReactElement {
  const [address, setAddress] = useState(initialAddress);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const host = parseAddress(address);

  function submitAddress(): void {
    setIsSubmitted(true);
    if (host) onSubmit(host);
  }

  return (
    <>
      <ScanSection
        text={SCAN_TEXT}
        parseCode={parsePairingCode}
        onScan={onSubmit}
        renderPrompt={(startCamera) => (
          <Button
            label="Scan QR code"
            icon="qrcode-scan"
            variant="secondary"
            onPress={startCamera}
          />
        )}
      />
      <TextField
        label="Address"
        placeholder="192.168.1.40"
        hint="Join the manikin’s Wi-Fi first. You don’t need internet."
        error={
          isSubmitted && !host ? 'Enter an address like 192.168.1.40 or bay-3.local.' : undefined
        }
        value={address}
        onChangeText={setAddress}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitAddress}
      />
      <Button label="Connect" onPress={submitAddress} />
    </>
  );
}

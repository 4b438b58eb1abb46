import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { Button, Card, Text } from '@/src/components/ui';
import { useRegenerateLicenseCodeMutation } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/src/theme';

import { IS_LICENSE_EDITABLE } from './isLicenseEditable';

type Props = { code: string };

export function LicenseCodeCard({ code }: Props): ReactElement {
  const isOnline = useIsOnline();
  const [regenerateLicenseCode] = useRegenerateLicenseCodeMutation();
  const { requestConfirmation, dialog } = useConfirmation();
  const groupedCode = code.replace(/.{4}(?=.)/g, '$&-');

  function confirmRegeneration(): void {
    requestConfirmation({
      title: 'Replace the license code?',
      message: 'The current code stops working. Everyone who has used it keeps their seat.',
      confirmLabel: 'Replace code',
      successMessage: 'New code ready',
      runAction: () => regenerateLicenseCode().unwrap(),
    });
  }

  return (
    <Card>
      <Text variant="label">License code</Text>
      <Text
        variant="heading"
        tone="brand"
        selectable
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.code}
      >
        {groupedCode}
      </Text>
      <Text variant="caption" tone="secondary">
        Anyone who enters this code gets a learner’s seat. Students who join a class don’t need it.
      </Text>
      <View style={styles.actions}>
        <Button
          label="Copy"
          icon="content-copy"
          variant="secondary"
          compact
          onPress={() => reportOutcome(setStringAsync(groupedCode), 'Code copied')}
        />
        {IS_LICENSE_EDITABLE && (
          <Button
            label="New code"
            icon="refresh"
            variant="secondary"
            family="neutral"
            compact
            disabled={!isOnline}
            onPress={confirmRegeneration}
          />
        )}
      </View>
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 0.5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { Badge, Button, Card, IconButton, showToast, Text } from '@/src/components/ui';
import { type Class, useRegenerateJoinCodeMutation } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { formatJoinCode } from '@/src/services/joinInput';
import { shareLink } from '@/src/services/shareLink';
import { spacing, useIsLargeText } from '@/src/theme';

import { JoinQrCode } from './JoinQrCode';

const QR_CODE_SIZE = 64;

type Props = { classInfo: Class };

export function JoinCard({ classInfo }: Props): ReactElement {
  const { id: classId, name, joinCode, joinUrl, joinOpen } = classInfo;
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const [regenerateCode] = useRegenerateJoinCodeMutation();
  const { requestConfirmation, dialog } = useConfirmation();

  const confirmReplacement = (): void =>
    requestConfirmation({
      title: 'Replace the code?',
      message:
        'The current code, link and QR code will stop working. Students who have joined stay in the class.',
      confirmLabel: 'Replace code',
      successMessage: 'The class has a new code',
      runAction: () => regenerateCode({ classId }).unwrap(),
    });

  function shareJoinLink(): void {
    shareLink(joinUrl, `Join ${name} on Bellside:`).then(
      (method) => method === 'copied' && showToast('Link copied'),
      () => showToast('The link couldn’t be shared. Give students the code instead.', 'error'),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isLargeText && <JoinQrCode url={joinUrl} size={QR_CODE_SIZE} />}
        <View style={styles.code}>
          {joinOpen ? (
            <Text variant="caption" tone="secondary">
              Class code
            </Text>
          ) : (
            <Badge label="Closed" icon="lock-outline" family="warning" />
          )}
          <Text
            variant="heading"
            tone={joinOpen ? 'primary' : 'secondary'}
            selectable
            testID="join-code"
          >
            {formatJoinCode(joinCode)}
          </Text>
        </View>
        <IconButton
          icon="autorenew"
          label="Replace the code"
          tone="secondary"
          disabled={!isOnline}
          onPress={confirmReplacement}
          style={styles.replaceButton}
        />
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          label="Show QR code"
          compact
          onPress={() => router.push(`/classes/${classId}/qr-code`)}
          style={styles.action}
        />
        <Button
          label="Share link"
          variant="secondary"
          compact
          onPress={shareJoinLink}
          style={styles.action}
        />
      </View>
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  code: { flex: 1, gap: 2 },
  replaceButton: { marginHorizontal: -spacing.sm },
  actions: { flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

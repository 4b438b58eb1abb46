import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, ConfirmDialog } from '@/src/components/ui';
import { submissionRemoved, submissionRetried } from '@/src/data/submissions/submissionsSlice';
import { useAppDispatch } from '@/src/hooks/useStore';
import { spacing } from '@/src/theme';

type Props = {
  submissionId: string;
  title: string;
  onDiscard?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function FailedSubmissionActions({
  submissionId,
  title,
  onDiscard,
  style,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardSubmission(): void {
    setIsConfirming(false);
    dispatch(submissionRemoved(submissionId));
    onDiscard?.();
  }

  return (
    <View style={[styles.actions, style]}>
      <Button
        label="Retry"
        accessibilityLabel={`Retry ${title}`}
        variant="secondary"
        compact
        onPress={() => dispatch(submissionRetried(submissionId))}
        style={styles.action}
      />
      <Button
        label="Discard"
        accessibilityLabel={`Discard ${title}`}
        variant="secondary"
        family="error"
        compact
        onPress={() => setIsConfirming(true)}
        style={styles.action}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Discard this result?"
        message={`“${title}” is saved only on this device. You can’t undo this.`}
        confirmLabel="Discard"
        onCancel={() => setIsConfirming(false)}
        onConfirm={discardSubmission}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

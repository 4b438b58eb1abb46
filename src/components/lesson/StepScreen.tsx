import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  ProgressBar,
  type ScreenContentProps,
  StackScreen,
  Text,
} from '@/src/components/ui';
import { radii, spacing } from '@/src/theme';

/** What every step of one lesson shows around its content. */
export type StepFrame = {
  title: string;
  stepIndex: number;
  stepCount: number;
  onClose?: () => void;
  /** Shows a button that returns to the previous step. */
  onPrevious?: () => void;
  /** Replaces the step counter. */
  headerAction?: ReactNode;
  /** Stays visible under the progress bar. */
  notice?: ReactNode;
};

type Props = Pick<ScreenContentProps, 'children' | 'scrollRef' | 'width'> & {
  frame: StepFrame;
  action: { label: string; onPress: () => void; disabled?: boolean };
  /** Shown between the two buttons of the footer. */
  footerAction?: ReactNode;
};

const BUTTON_HEIGHT = 52;

/** One step of a player: the progress above, the content, and the main action below. */
export function StepScreen({ frame, action, footerAction, ...contentProps }: Props): ReactElement {
  const { title, stepIndex, stepCount, onClose, onPrevious, headerAction, notice } = frame;
  const position = `${stepIndex + 1} of ${stepCount}`;
  return (
    <StackScreen
      title={title}
      modal
      onBack={onClose}
      action={
        headerAction ?? (
          <Text variant="caption" tone="secondary" tabular>
            {position}
          </Text>
        )
      }
      subheader={
        <>
          <ProgressBar label={`Step ${position}`} fraction={(stepIndex + 1) / stepCount} />
          {notice}
        </>
      }
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          {onPrevious && (
            <IconButton
              icon="chevron-left"
              label="Previous"
              variant="secondary"
              family="neutral"
              size={BUTTON_HEIGHT}
              onPress={onPrevious}
              style={styles.previous}
            />
          )}
          {footerAction}
          <Button {...action} style={styles.action} />
        </View>
      }
      {...contentProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  previous: { borderRadius: radii.control },
  action: { flex: 1 },
});

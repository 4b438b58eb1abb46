import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepCounter } from '@/src/components/shared/StepCounter';
import {
  Button,
  IconButton,
  ProgressBar,
  type ScreenContentProps,
  StackScreen,
} from '@/src/components/ui';
import { type IconName, radii, spacing } from '@/src/theme';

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
  action: {
    label: string;
    onPress: () => void;
    disabled?: boolean;
    variant?: 'primary' | 'secondary';
  };
  /** Shows a button that lists all the questions. */
  onShowOverview?: () => void;
};

type FooterButtonProps = { icon: IconName; label: string; onPress: () => void };

function FooterButton(props: FooterButtonProps): ReactElement {
  return (
    <IconButton
      {...props}
      variant="secondary"
      family="neutral"
      size={52}
      style={styles.footerButton}
    />
  );
}

/** One step of a player: the progress above, the content, and the main action below. */
export function StepScreen({
  frame,
  action,
  onShowOverview,
  ...contentProps
}: Props): ReactElement {
  const { title, stepIndex, stepCount, onClose, onPrevious, headerAction, notice } = frame;

  return (
    <StackScreen
      title={title}
      modal
      onBack={onClose}
      action={headerAction ?? <StepCounter stepIndex={stepIndex} stepCount={stepCount} />}
      subheader={
        <>
          <ProgressBar
            label={`Step ${stepIndex + 1} of ${stepCount}`}
            fraction={(stepIndex + 1) / stepCount}
          />
          {notice}
        </>
      }
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          {onPrevious && <FooterButton icon="chevron-left" label="Previous" onPress={onPrevious} />}
          {onShowOverview && (
            <FooterButton icon="view-grid-outline" label="All questions" onPress={onShowOverview} />
          )}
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
  footerButton: { borderRadius: radii.control },
  action: { flex: 1 },
});

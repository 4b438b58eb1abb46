import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { AndroidBackHandler } from './AndroidBackHandler';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Screen, type ScreenContentProps } from './Screen';
import { Text } from './Text';
import { useLayoutWidth } from './useLayoutWidth';

type Props = ScreenContentProps & {
  title: string;
  /** Shows Close instead of Back. */
  modal?: boolean;
  /** Replaces leaving the screen, for the header's button and for Android Back. */
  onBack?: () => void;
  /** Shown at the right of the title. */
  action?: ReactNode;
  /** Stays visible under the title, such as a ProgressBar. */
  subheader?: ReactNode;
};

/** A pushed or modal screen. */
export function StackScreen({
  title,
  modal,
  onBack,
  action,
  subheader,
  ...contentProps
}: Props): ReactElement {
  const [actionWidth, handleActionLayout] = useLayoutWidth();
  const header = (
    <>
      <View style={styles.header}>
        <View style={styles.side}>
          <IconButton
            icon={modal ? 'close' : 'chevron-left'}
            label={modal ? 'Close' : 'Back'}
            onPress={onBack ?? navigateBack}
            style={styles.backButton}
          />
        </View>
        <View style={styles.titleArea}>
          <View style={[styles.spacer, { width: Math.max(0, actionWidth - MIN_TOUCH_SIZE) }]} />
          <Text
            variant="bodyStrong"
            role={title ? 'heading' : undefined}
            aria-level={title ? 1 : undefined}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        <View onLayout={handleActionLayout} style={[styles.side, styles.action]}>
          {action}
        </View>
      </View>
      {subheader}
      {onBack && <AndroidBackHandler onBack={onBack} />}
    </>
  );
  return <Screen header={header} {...contentProps} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  backButton: { marginLeft: -spacing.sm },
  titleArea: { flex: 1, flexDirection: 'row' },
  // Balances a wide action, which centers the title, unless the title needs the space.
  spacer: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  action: { justifyContent: 'flex-end' },
});

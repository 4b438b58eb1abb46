import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useLayoutWidth } from '@/src/components/ui';
import type { Annotation, AnnotationKind, Category, Waveform } from '@/src/data/api';
import { radii, spacing, useTheme } from '@/src/theme';

import { layOutLabels } from './labelLayout';
import { useWaveformWindow } from './useWaveformWindow';
import { LABEL_HEIGHT, WaveformLabel } from './WaveformLabel';
import { WaveformTrace } from './WaveformTrace';

type Props = {
  waveform: Waveform | undefined;
  category: Category;
  position?: SharedValue<number>;
  /** `shade` is for use on the category's solid color, `tint` on a card. */
  variant?: 'shade' | 'tint';
  height?: number;
  /** Trims the padding, for a short panel. */
  isDense?: boolean;
  hidesBreaths?: boolean;
};

const BREATH_KINDS: AnnotationKind[] = ['inspiration', 'expiration', 'breath'];
/** The width that shows one standard window; a wider panel shows more time. */
const STANDARD_WIDTH = 360;

/** A paged waveform with the findings labeled above it and the breath phases below. */
export function LabeledWaveform({
  waveform,
  category,
  isDense,
  hidesBreaths,
  position,
  variant = 'shade',
  height = 168,
}: Props): ReactElement {
  const { colors, families } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const timeWindow = useWaveformWindow(
    waveform,
    category,
    position,
    Math.max(1, width / STANDARD_WIDTH),
  );
  const color = variant === 'shade' ? colors.onSolid : families[category].foreground;
  const backgroundColor = families[category][variant];

  const paddingVertical = isDense ? spacing.xs : spacing.md;
  const annotations = waveform?.annotations ?? [];
  const [allBreaths, findings] = partition(annotations, ({ kind }) => BREATH_KINDS.includes(kind));
  const breaths = hidesBreaths ? [] : allBreaths;
  const labelNames = uniq([...findings, ...breaths].map(({ label }) => label)).join(', ');
  const labelRowCount = [findings, breaths].filter((row) => row.length > 0).length;

  const renderLabelRow = (row: Annotation[]): ReactElement | false =>
    row.length > 0 && (
      <View style={styles.labelRow}>
        {layOutLabels(row, timeWindow, width).map((box) => (
          <WaveformLabel
            key={`${box.annotation.label}-${box.annotation.startMs}`}
            {...box}
            position={position}
            color={color}
            backgroundColor={backgroundColor}
          />
        ))}
      </View>
    );

  return (
    <View
      accessible
      role="img"
      aria-label={labelNames ? `Waveform showing ${labelNames}` : 'Waveform'}
      style={[styles.panel, { backgroundColor, paddingVertical }]}
    >
      <View onLayout={handleLayout} style={styles.content}>
        {renderLabelRow(findings)}
        <WaveformTrace
          waveform={waveform}
          timeWindow={timeWindow}
          position={position}
          width={width}
          height={height - 2 * paddingVertical - labelRowCount * (LABEL_HEIGHT + spacing.xs)}
          color={color}
          hasCursor
        />
        {renderLabelRow(breaths)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, borderRadius: radii.card, overflow: 'hidden' },
  content: { gap: spacing.xs },
  labelRow: { height: LABEL_HEIGHT },
});

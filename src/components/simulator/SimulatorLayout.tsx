import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, SegmentedControl } from '@/src/components/ui';
import { spacing, useIsWideLayout } from '@/src/theme';

type Section = 'scenarios' | 'sounds' | 'rates';
type Props = Record<Section | 'device', ReactNode> & {
  /** Shown on tablets only. On phones it is the screen's footer. */
  commands: ReactNode;
};

const SECTION_OPTIONS: { value: Section; label: string }[] = [
  { value: 'scenarios', label: 'Scenarios' },
  { value: 'sounds', label: 'Sounds' },
  { value: 'rates', label: 'Rates' },
];

/** Shows one section at a time on phones, and all of them in two panes on tablets. */
export function SimulatorLayout({ device, commands, ...sections }: Props): ReactElement {
  const [section, setSection] = useState<Section>('scenarios');

  if (useIsWideLayout()) {
    return (
      <View style={styles.panes}>
        <View style={styles.mainPane}>{sections.sounds}</View>
        <View style={styles.sidePane}>
          {device}
          <View style={styles.grow}>
            <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.stack}>
              {sections.rates}
              {sections.scenarios}
            </ScrollView>
          </View>
          <Card elevated>{commands}</Card>
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.stack, styles.grow]}>
      {device}
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {sections[section]}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  stack: { gap: spacing.sm },
  panes: { flexGrow: 1, minHeight: 480, flexDirection: 'row', gap: spacing.lg },
  mainPane: { flex: 1 },
  sidePane: { width: '44%', minWidth: 340, maxWidth: 440, gap: spacing.sm },
});

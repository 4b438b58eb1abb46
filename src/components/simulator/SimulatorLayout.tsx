import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, type Option, SegmentedControl } from '@/src/components/ui';
import { spacing, useIsWideLayout } from '@/src/theme';

type Section = 'scenarios' | 'sounds' | 'rates';

type Props = Record<Section | 'device', ReactNode> & {
  /** Absent when the screen shows them as its footer. */
  commands: ReactNode;
};

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'scenarios', label: 'Scenarios' },
  { value: 'sounds', label: 'Sounds' },
  { value: 'rates', label: 'Rates' },
];

const SIDE_PANE_OPTIONS = SECTION_OPTIONS.filter(({ value }) => value !== 'sounds');

/** Shows one section at a time. On tablets the sounds have a pane of their own. */
export function SimulatorLayout({ device, commands, ...sections }: Props): ReactElement {
  const [section, setSection] = useState<Section>('scenarios');

  if (useIsWideLayout()) {
    const sideSection = section === 'sounds' ? 'scenarios' : section;
    return (
      <View style={styles.panes}>
        <View style={styles.mainPane}>{sections.sounds}</View>
        <View style={styles.sidePane}>
          {device}
          <SegmentedControl
            label="Section"
            options={SIDE_PANE_OPTIONS}
            value={sideSection}
            onChange={setSection}
          />
          <View style={styles.sideSection}>
            <ScrollView
              key={sideSection}
              style={StyleSheet.absoluteFill}
              contentContainerStyle={styles.stack}
            >
              {sections[sideSection]}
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
      {commands && <Card>{commands}</Card>}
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
  sideSection: { flexGrow: 1, minHeight: 240 },
});

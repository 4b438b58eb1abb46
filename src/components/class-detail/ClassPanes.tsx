import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Option, SegmentedControl, Skeleton, SkeletonRows } from '@/src/components/ui';
import type { Class } from '@/src/data/api';
import { radii, spacing, useIsWideLayout } from '@/src/theme';

import { AssignmentList } from './AssignmentList';
import { ClassOverview } from './ClassOverview';
import { RosterList } from './RosterList';

type Props = { classInfo: Class };

type Section = 'students' | 'assignments';

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'students', label: 'Students' },
  { value: 'assignments', label: 'Assignments' },
];

/** On phones one list holds both sections, so that switching keeps the scroll position. */
export function ClassPanes({ classInfo }: Props): ReactElement {
  const isWide = useIsWideLayout();
  const [section, setSection] = useState<Section>('students');
  const isRosterHidden = !isWide && section === 'assignments';

  return (
    <View style={styles.panes}>
      {isWide && (
        <ScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
          <ClassOverview classInfo={classInfo} />
          <AssignmentList classInfo={classInfo} />
        </ScrollView>
      )}
      <View style={styles.pane}>
        <RosterList classInfo={classInfo} isRosterHidden={isRosterHidden}>
          {!isWide && (
            <>
              <ClassOverview classInfo={classInfo} />
              <SegmentedControl
                label="Section"
                options={SECTION_OPTIONS}
                value={section}
                onChange={setSection}
              />
              {isRosterHidden && <AssignmentList classInfo={classInfo} />}
            </>
          )}
        </RosterList>
      </View>
    </View>
  );
}

export function ClassPanesSkeleton(): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.panes}>
      <View style={[styles.pane, styles.paneContent]}>
        <Skeleton height={152} radius={radii.card} />
        <SkeletonRows />
      </View>
      {isWide && (
        <View style={styles.pane}>
          <SkeletonRows rowCount={8} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1 },
  paneContent: { gap: spacing.md, paddingBottom: spacing.xl },
});

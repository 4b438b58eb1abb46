import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { QueryContent } from '@/src/components/shared/QueryContent';
import {
  IconButton,
  SegmentedControl,
  Skeleton,
  SkeletonRows,
  StackScreen,
} from '@/src/components/ui';
import { type Class, useGetClassQuery } from '@/src/data/api';
import { radii, spacing, useIsWideLayout } from '@/src/theme';

import { AssignmentList } from './AssignmentList';
import { ClassOverview } from './ClassOverview';
import { ClassSettingsSheet } from './ClassSettingsSheet';
import { RosterList } from './RosterList';

const SECTIONS = [
  { value: 'students', label: 'Students' },
  { value: 'assignments', label: 'Assignments' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function ClassDetailScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const query = useGetClassQuery({ classId });
  const canEdit = useCanEditClass(classId);
  const isWide = useIsWideLayout();
  const [section, setSection] = useState<Section>('students');
  const [isEditing, setIsEditing] = useState(false);

  const skeleton = (
    <>
      <Skeleton height={190} radius={radii.card} />
      <SkeletonRows />
    </>
  );
  return (
    <StackScreen
      title={query.data?.name ?? 'Class'}
      scroll={false}
      width="wide"
      action={
        <IconButton
          icon="cog-outline"
          label="Class settings"
          disabled={!canEdit}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <QueryContent query={query} errorTitle="This class didn’t load" skeleton={skeleton}>
        {(classInfo) => (
          <>
            {isWide ? (
              <TwoPanes classInfo={classInfo} />
            ) : (
              <SinglePane classInfo={classInfo} section={section} onSectionChange={setSection} />
            )}
            {isEditing && (
              <ClassSettingsSheet classInfo={classInfo} onClose={() => setIsEditing(false)} />
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

type PaneProps = { classInfo: Class };

type SinglePaneProps = PaneProps & {
  section: Section;
  onSectionChange: (section: Section) => void;
};

function SinglePane({ classInfo, section, onSectionChange }: SinglePaneProps): ReactElement {
  // One list holds both sections, so that switching keeps the scroll position.
  return (
    <RosterList classInfo={classInfo} isRosterHidden={section === 'assignments'}>
      <ClassOverview classInfo={classInfo} />
      <SegmentedControl
        label="Section"
        options={SECTIONS}
        value={section}
        onChange={onSectionChange}
      />
      {section === 'assignments' && <AssignmentList classInfo={classInfo} />}
    </RosterList>
  );
}

function TwoPanes({ classInfo }: PaneProps): ReactElement {
  return (
    <View style={styles.panes}>
      <ScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
        <ClassOverview classInfo={classInfo} />
        <AssignmentList classInfo={classInfo} />
      </ScrollView>
      <View style={styles.pane}>
        <RosterList classInfo={classInfo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1 },
  paneContent: { gap: spacing.md, paddingBottom: spacing.xl },
});

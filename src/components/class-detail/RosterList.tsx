import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RosterRow } from '@/src/components/shared/classes/RosterRow';
import { searchRoster } from '@/src/components/shared/classes/searchRoster';
import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { Button, EmptyState, RowGroup, RowGroupItem, SearchField, Text } from '@/src/components/ui';
import { type Class, type RosterEntry, useGetRosterQuery } from '@/src/data/api';
import { useLiveClass } from '@/src/hooks/useLiveClass';
import { formatCount } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import { InvitationSheet } from './InvitationSheet';

type Props = {
  classInfo: Class;
  isRosterHidden?: boolean;
  /** Scrolls with the list, above it. Hidden during a search, to keep the matches above the keyboard. */
  children?: ReactNode;
};

function RosterCount({ roster }: { roster: RosterEntry[] }): ReactElement {
  const invitedCount = roster.filter(({ status }) => status === 'invited').length;
  return (
    <View aria-live="polite" style={styles.count}>
      <Text variant="bodyStrong">{formatCount(roster.length - invitedCount, 'student')}</Text>
      {invitedCount > 0 && (
        <Text variant="caption" tone="secondary">
          {invitedCount.toLocaleString('en-US')} invited
        </Text>
      )}
    </View>
  );
}

function describeEmptyRoster({ archived, licenseEnded }: Class): string {
  if (licenseEnded) return 'Students can join once your license is renewed.';
  if (archived) return 'Restore the class to bring students in.';
  return 'Show the QR code in class, or invite students by email. They appear here as they join.';
}

export function RosterList({ classInfo, isRosterHidden, children }: Props): ReactElement {
  const classId = classInfo.id;
  const query = useGetRosterQuery({ classId });
  const canEdit = useCanEditClass(classId);
  const acceptsStudents = !classInfo.archived && !classInfo.licenseEnded;
  const [searchText, setSearchText] = useState('');
  const [invitation, setInvitation] = useState<RosterEntry | null>(null);
  useLiveClass(classId, query.refetch);

  const entries = isRosterHidden ? [] : searchRoster(query.data ?? [], searchText);
  const importAction = {
    label: 'Import roster',
    disabled: !canEdit,
    onPress: () => router.push(`/classes/${classId}/import`),
  };

  function openEntry(entry: RosterEntry): void {
    if (entry.userId) router.push(`/classes/${classId}/students/${entry.userId}`);
    else setInvitation(entry);
  }

  const renderToolbar = (roster: RosterEntry[]): ReactElement =>
    roster.length === 0 ? (
      <RowGroup>
        <EmptyState
          icon="account-plus-outline"
          title="No students yet"
          message={describeEmptyRoster(classInfo)}
          action={acceptsStudents ? importAction : undefined}
        />
      </RowGroup>
    ) : (
      <>
        <View style={styles.toolbar}>
          <RosterCount roster={roster} />
          {acceptsStudents && (
            <Button icon="account-plus-outline" variant="secondary" compact {...importAction} />
          )}
        </View>
        <SearchField
          placeholder="Search students"
          value={searchText}
          onChangeText={setSearchText}
        />
        {entries.length === 0 && (
          <EmptyState
            icon="magnify"
            family="neutral"
            title="No match"
            message="Try a name, email, student ID or group."
          />
        )}
      </>
    );

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={({ email }) => email}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {(isRosterHidden || searchText === '') && children}
            {!isRosterHidden && (
              <QueryContent query={query} errorTitle="The roster didn’t load">
                {renderToolbar}
              </QueryContent>
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <RosterRow entry={item} onPress={() => openEntry(item)} />
          </RowGroupItem>
        )}
      />
      {invitation && (
        <InvitationSheet classId={classId} entry={invitation} onClose={() => setInvitation(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  count: { flexGrow: 1 },
});

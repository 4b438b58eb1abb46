import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, SearchField, StackScreen, Text } from '@/src/components/ui';
import { type SeatHolder, useListSeatHoldersQuery } from '@/src/data/api';

import { LicenseQueryContent } from './LicenseQueryContent';
import { SeatHolderRows } from './SeatHolderRows';

export function SeatHoldersScreen(): ReactElement {
  const [query, setQuery] = useState({ search: '', pageIndex: 0 });
  const { search, pageIndex } = query;
  const {
    data: page,
    error,
    refetch,
  } = useListSeatHoldersQuery(query, { refetchOnMountOrArgChange: true });

  function renderHolders(holders: SeatHolder[]): ReactElement {
    if (holders.length > 0) return <SeatHolderRows holders={holders} />;
    return search || pageIndex > 0 ? (
      <EmptyState
        icon="magnify"
        title="Nobody found"
        message="Try part of a name or an email address."
      />
    ) : (
      <EmptyState
        icon="account-group-outline"
        title="No learners yet"
        message="Learners appear here when they join a class or enter the license code."
      />
    );
  }

  function renderPageButton(label: string, offset: number, isDisabled: boolean): ReactElement {
    return (
      <Button
        label={label}
        variant="secondary"
        compact
        disabled={isDisabled}
        onPress={() => setQuery({ search, pageIndex: pageIndex + offset })}
      />
    );
  }

  const pager = (pageIndex > 0 || page?.hasNextPage) && (
    <View style={styles.pager}>
      {renderPageButton('Previous', -1, pageIndex === 0)}
      <Text variant="label" tone="secondary">
        Page {pageIndex + 1}
      </Text>
      {renderPageButton('Next', 1, !page?.hasNextPage)}
    </View>
  );

  return (
    <StackScreen
      title="Learners with a seat"
      subheader={
        <SearchField
          placeholder="Search by name or email"
          value={search}
          onChangeText={(text) => setQuery({ search: text, pageIndex: 0 })}
        />
      }
      footer={pager}
    >
      {/* The previous page stays visible while a search loads, unless that search fails. */}
      <LicenseQueryContent query={{ currentData: error ? undefined : page, error, refetch }}>
        {({ items }) => renderHolders(items)}
      </LicenseQueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

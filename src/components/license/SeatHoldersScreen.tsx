import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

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

  const scrollRef = useRef<ScrollView>(null);

  function changeQuery(nextSearch: string, nextPageIndex: number): void {
    setQuery({ search: nextSearch, pageIndex: nextPageIndex });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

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
        onPress={() => changeQuery(search, pageIndex + offset)}
        style={styles.pageButton}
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
          onChangeText={(text) => changeQuery(text, 0)}
        />
      }
      footer={pager}
      scrollRef={scrollRef}
    >
      {/* The previous page stays visible while a search loads, unless that search fails. */}
      <LicenseQueryContent
        query={{ currentData: error ? undefined : page, error, refetch }}
        errorTitle="The learners didn’t load"
      >
        {({ items }) => renderHolders(items)}
      </LicenseQueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pageButton: { minWidth: 96 },
});

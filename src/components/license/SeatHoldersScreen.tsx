import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  SearchField,
  SkeletonRows,
  StackScreen,
  Text,
} from '@/src/components/ui';
import { useListSeatHoldersQuery } from '@/src/data/api';

import { LicenseLoadError } from './LicenseLoadError';
import { SeatHolderRows } from './SeatHolderRows';

export function SeatHoldersScreen(): ReactElement {
  const [query, setQuery] = useState({ search: '', pageIndex: 0 });
  const { search, pageIndex } = query;
  const {
    data: page,
    error,
    refetch,
  } = useListSeatHoldersQuery(query, { refetchOnMountOrArgChange: true });

  function renderPage(): ReactElement {
    if (error) return <LicenseLoadError error={error} onRetry={refetch} />;
    if (!page) return <SkeletonRows />;
    if (page.items.length > 0) return <SeatHolderRows holders={page.items} />;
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
      {renderPage()}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

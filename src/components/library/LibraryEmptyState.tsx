import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/ui';

import { NO_FILTER, type SoundFilter } from './soundFilter';

type Props = {
  isSearching: boolean;
  /** Whether the search text matches sounds of another category or source. */
  hasHiddenMatches: boolean;
  onFilterChange: (changes: Partial<SoundFilter>) => void;
};

export function LibraryEmptyState({
  isSearching,
  hasHiddenMatches,
  onFilterChange,
}: Props): ReactElement {
  if (isSearching && hasHiddenMatches) {
    return (
      <EmptyState
        icon="filter-outline"
        title="No matches here"
        message="Your filters hide the sounds that match."
        action={{
          label: 'Search all sounds',
          onPress: () => onFilterChange({ category: 'all', source: 'all' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={isSearching ? 'magnify' : 'waveform'}
      title={isSearching ? 'No sounds found' : 'No recordings here yet'}
      message={
        isSearching
          ? 'Try another name for the finding, such as “rales” or “MR”.'
          : 'The simulated sounds cover every category.'
      }
      action={{ label: 'Show all sounds', onPress: () => onFilterChange(NO_FILTER) }}
    />
  );
}

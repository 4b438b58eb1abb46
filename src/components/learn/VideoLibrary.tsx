import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { VideoRow } from '@/src/components/shared/video/VideoRow';
import {
  PagedRowGroup,
  SectionLabel,
  SegmentedControl,
  SkeletonRows,
  Text,
} from '@/src/components/ui';
import type { Video, VideoKind } from '@/src/data/api';
import { useVideoCatalog } from '@/src/hooks/useVideoCatalog';
import { spacing } from '@/src/theme';

type Filter = VideoKind | 'all';

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'echo', label: 'Echoes' },
  { value: 'case', label: 'Cases' },
];

const SECTIONS: (Pick<Video, 'kind' | 'source'> & { title: string })[] = [
  { title: 'Simulated echoes', kind: 'echo', source: 'simulated' },
  { title: 'Real patient echoes', kind: 'echo', source: 'real' },
  { title: 'Case videos', kind: 'case', source: 'simulated' },
];

/** Every video, in sections. Its parent scrolls. */
export function VideoLibrary(): ReactElement {
  const { videos, watchedVideoIds, status, error, refetch } = useVideoCatalog();
  const [filter, setFilter] = useState<Filter>('all');
  if (status === 'loading') return <SkeletonRows />;
  if (status === 'error') return <LoadFailure error={error} onRetry={refetch} />;

  const sections = SECTIONS.filter(({ kind }) => filter === 'all' || filter === kind)
    .map(({ title, kind, source }) => ({
      title,
      videos: videos.filter((video) => video.kind === kind && video.source === source),
    }))
    .filter((section) => section.videos.length > 0);
  return (
    <View style={styles.stack}>
      <SegmentedControl
        label="Type of video"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      {sections.map((section) => (
        <View key={section.title} style={styles.stack}>
          <View style={styles.heading}>
            <SectionLabel>{section.title}</SectionLabel>
            <Text variant="caption" tone="secondary" tabular>
              {section.videos.filter(({ id }) => watchedVideoIds.includes(id)).length} of{' '}
              {section.videos.length} watched
            </Text>
          </View>
          <PagedRowGroup>
            {section.videos.map((video) => (
              <VideoRow key={video.id} video={video} showsSummary />
            ))}
          </PagedRowGroup>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

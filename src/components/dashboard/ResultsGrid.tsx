import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowGroupItem } from '@/src/components/ui';
import type { ClassProgress, StudentProgress } from '@/src/data/api';
import { hasOpened, type ResultSummary } from '@/src/services/classResults';
import { columnWidths, PAGE_MARGIN, spacing, useTheme } from '@/src/theme';

import { GridHeader } from './GridHeader';
import { fitColumns } from './gridLayout';
import { GridLegend } from './GridLegend';
import { GridRow } from './GridRow';
import { SwipeArea } from './SwipeArea';

const HEADER_ITEM = 'header';
/** The list counts its header component as index 0. */
const STICKY_INDEXES = [1];
/** In screen heights: the visible rows, and one screen above and below them. */
const RENDER_WINDOW_SIZE = 3;

type Props = {
  classId: string;
  progress: ClassProgress;
  columnSummaries: ResultSummary[];
  now: Date;
  header: ReactElement;
};

/** Renders only the visible rows and columns. The names and the column titles stay in view. */
export function ResultsGrid({
  classId,
  progress,
  columnSummaries,
  now,
  header,
}: Props): ReactElement {
  const { assignments, students } = progress;
  const { width, fontScale } = useWindowDimensions();
  const pageColor = useTheme().colors.page;
  // It starts on the latest assignments that have opened.
  const [endIndex, setEndIndex] = useState(
    () => assignments.findLastIndex((assignment) => hasOpened(assignment, now)) + 1,
  );
  const columns = fitColumns(
    Math.min(width, columnWidths.wide),
    fontScale,
    assignments.length,
    endIndex,
  );

  function changePage(direction: number): void {
    setEndIndex(columns.startIndex + columns.count + direction * columns.count);
  }

  function renderItem({
    item,
    index,
  }: {
    item: StudentProgress | typeof HEADER_ITEM;
    index: number;
  }): ReactElement {
    if (item === HEADER_ITEM) {
      return (
        <View style={[styles.item, { backgroundColor: pageColor }]}>
          <RowGroupItem isFirst isLast={false}>
            <GridHeader
              assignments={assignments}
              summaries={columnSummaries}
              columns={columns}
              onChangePage={changePage}
            />
          </RowGroupItem>
        </View>
      );
    }
    return (
      <SwipeArea onSwipe={changePage} style={styles.item}>
        {(isSwiping) => (
          <RowGroupItem isFirst={false} isLast={index === students.length}>
            <GridRow
              student={item}
              assignments={assignments}
              columns={columns}
              now={now}
              onPress={() =>
                !isSwiping && router.push(`/classes/${classId}/students/${item.userId}`)
              }
            />
          </RowGroupItem>
        )}
      </SwipeArea>
    );
  }

  return (
    <FlatList
      data={[HEADER_ITEM, ...students] as const}
      renderItem={renderItem}
      keyExtractor={(item) => (item === HEADER_ITEM ? item : item.email)}
      stickyHeaderIndices={STICKY_INDEXES}
      windowSize={RENDER_WINDOW_SIZE}
      // Clipping, which is Android's default, detaches a sticky header.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={<GridLegend />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  item: { paddingHorizontal: PAGE_MARGIN },
});

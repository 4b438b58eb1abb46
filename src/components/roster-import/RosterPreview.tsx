import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { describeStudent } from '@/src/components/shared/classes/describeStudent';
import { Icon, ListRow, RowGroupItem, SectionLabel } from '@/src/components/ui';
import { formatCount, joinDetails } from '@/src/services/formatText';
import type { InvalidRow, ValidRow } from '@/src/services/parseRoster';
import { spacing } from '@/src/theme';

type Row = ValidRow | InvalidRow;
/** A string is a section's label. */
type Item = string | Row;

function describeReason({ reason, firstLineNumber }: InvalidRow): string {
  switch (reason) {
    case 'missing_email':
      return 'No email address';
    case 'invalid_email':
      return 'Not a valid email address';
    case 'duplicate':
      return `Duplicate of line ${firstLineNumber}`;
    case 'too_long':
      return 'Name, ID or group is over 100 characters';
  }
}

function PreviewRow({ row }: { row: Row }): ReactElement {
  if ('reason' in row) {
    const icon =
      row.reason === 'duplicate' ? (
        <Icon name="content-duplicate" tone="warning" />
      ) : (
        <Icon name="alert-circle-outline" tone="error" />
      );
    return (
      <ListRow
        leading={icon}
        title={row.value}
        detail={`Line ${row.lineNumber} · ${describeReason(row)}`}
      />
    );
  }
  return (
    <ListRow
      leading={<Icon name="check-circle-outline" tone="success" />}
      title={row.name || row.email}
      detail={joinDetails([row.name && row.email, describeStudent(row)])}
    />
  );
}

function buildSection(label: string, rows: Row[]): Item[] {
  return rows.length > 0 ? [`${label} · ${formatCount(rows.length, 'row')}`, ...rows] : [];
}

type Props = { validRows: ValidRow[]; invalidRows: InvalidRow[]; header: ReactElement };

/** The skipped rows come first, because they are what the educator has to check. */
export function RosterPreview({ validRows, invalidRows, header }: Props): ReactElement {
  const items = [
    ...buildSection('Skipped', invalidRows),
    ...buildSection('Ready to invite', validRows),
  ];
  const isRow = (index: number): boolean => typeof items[index] === 'object';
  return (
    <FlatList
      data={items}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <SectionLabel style={styles.label}>{item}</SectionLabel>
        ) : (
          <RowGroupItem isFirst={!isRow(index - 1)} isLast={!isRow(index + 1)}>
            <PreviewRow row={item} />
          </RowGroupItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  label: { marginTop: spacing.lg, marginBottom: spacing.md },
});

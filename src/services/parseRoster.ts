import dropWhile from 'lodash/dropWhile';
import isEqual from 'lodash/isEqual';
import truncate from 'lodash/truncate';

import type { RosterRow } from '@/src/data/api';

import { parseEmailCell } from './roster/emailCell';
import { type Columns, findColumns, findHeaderRow } from './roster/findColumns';
import { readTable, type TableRow } from './roster/readTable';

export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;
const MAX_ROW_COUNT = 2000;
const MAX_FIELD_LENGTH = 100;
const MAX_QUOTED_LENGTH = 200;

export type ValidRow = RosterRow & { lineNumber: number };

export type InvalidRow = {
  lineNumber: number;
  /** The email cell, or the whole row when that cell is empty. */
  value: string;
  reason: 'missing_email' | 'invalid_email' | 'duplicate' | 'too_long';
  /** For a duplicate, the line that it repeats. */
  firstLineNumber?: number;
};

export type ParsedRoster = {
  validRows: ValidRow[];
  invalidRows: InvalidRow[];
  /** Why the whole file was refused, in the user's words. Both lists are then empty. */
  error: string | null;
};

function refuseFile(error: string): ParsedRoster {
  return { validRows: [], invalidRows: [], error };
}

export const OVERSIZED_ROSTER = refuseFile(
  'This file is over 5 MB, which is too large to be a roster.',
);

function quoteCells(cells: string[]): string {
  return truncate(cells.filter(Boolean).join(', '), { length: MAX_QUOTED_LENGTH, omission: '…' });
}

function parseRow({ lineNumber, cells }: TableRow, columns: Columns): ValidRow | InvalidRow {
  const emailText = cells[columns.email];
  if (!emailText) return { lineNumber, value: quoteCells(cells), reason: 'missing_email' };
  const emailCell = parseEmailCell(emailText);
  if (!emailCell) return { lineNumber, value: quoteCells([emailText]), reason: 'invalid_email' };

  const name = columns.names.flatMap((index) => cells[index] || []).join(' ') || emailCell.name;
  // Exports protect an ID's leading zeros as #001, '001 or ="001".
  const studentId = cells[columns.studentId]?.replace(/^[#']|^="(.*)"$/, '$1') || undefined;
  const groupName = cells[columns.groupName] || undefined;
  if ([name, studentId, groupName].some((field = '') => field.length > MAX_FIELD_LENGTH)) {
    return { lineNumber, value: emailCell.email, reason: 'too_long' };
  }
  return { lineNumber, email: emailCell.email, name, studentId, groupName };
}

function classifyRows(rows: TableRow[], columns: Columns): ParsedRoster {
  const validRowsByEmail = new Map<string, ValidRow>();
  const invalidRows: InvalidRow[] = [];
  for (const row of rows.map((tableRow) => parseRow(tableRow, columns))) {
    if ('reason' in row) {
      invalidRows.push(row);
      continue;
    }
    const firstLineNumber = validRowsByEmail.get(row.email)?.lineNumber;
    if (firstLineNumber === undefined) validRowsByEmail.set(row.email, row);
    else
      invalidRows.push({
        lineNumber: row.lineNumber,
        value: row.email,
        reason: 'duplicate',
        firstLineNumber,
      });
  }
  return { validRows: [...validRowsByEmail.values()], invalidRows, error: null };
}

/** Above a table of several columns, a row that fills only its first cell is a title. */
function dropTitleRows(rows: TableRow[]): TableRow[] {
  const tableRows = dropWhile(
    rows,
    ({ cells }) => !cells[0].includes('@') && !cells.slice(1).some(Boolean),
  );
  return tableRows[0]?.cells.length > 1 ? tableRows : rows;
}

function describeMissingEmails(firstCells: string[]): string {
  return firstCells.some((cell) => cell.includes('@'))
    ? 'This roster has no valid email address. Put a comma between each address and its name.'
    : `This roster has no email column. Its columns are: ${quoteCells(firstCells)}.`;
}

/** Parses a roster as spreadsheets and learning platforms export it. It never throws. */
export function parseRoster(bytes: Uint8Array): ParsedRoster {
  if (bytes.length > MAX_ROSTER_BYTES) return OVERSIZED_ROSTER;
  const table = readTable(bytes);
  if (table.error) return refuseFile(table.error);

  const header = findHeaderRow(table.rows);
  const rows = header
    ? table.rows.filter(
        (row) => row.lineNumber > header.lineNumber && !isEqual(row.cells, header.cells),
      )
    : dropTitleRows(table.rows);
  if (rows.length === 0) return refuseFile('This roster has no students in it.');
  if (rows.length > MAX_ROW_COUNT) {
    const rowCount = rows.length.toLocaleString('en-US');
    return refuseFile(
      `This roster has ${rowCount} rows, and the limit is 2,000. Split it and import each part.`,
    );
  }

  const columns = findColumns(header?.cells ?? [], rows);
  if (columns.email < 0) return refuseFile(describeMissingEmails((header ?? rows[0]).cells));
  return classifyRows(rows, columns);
}

import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { parseEmailCell } from './emailCell';
import { countKnownFields, findField } from './headerFields';
import type { TableRow } from './readTable';

const MAX_HEADER_ROW_INDEX = 20;
const MAX_COLUMN_COUNT = 200;
/** One word with a digit in it. */
const ID_PATTERN = /^(?=.*\d)[^\s@]+$/;

/** Column indexes. An absent column is -1, which reads as an undefined cell. */
export type Columns = { email: number; names: number[]; studentId: number; groupName: number };

/** Returns the row that names the most known columns, which title rows may precede. */
export function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const candidates = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .filter(
      ({ cells }) => !cells.some((cell) => cell.includes('@')) && countKnownFields(cells) > 0,
    );
  return maxBy(candidates, ({ cells }) => countKnownFields(cells));
}

function listColumnIndexes(rows: TableRow[]): number[] {
  return range(Math.min(maxBy(rows, 'cells.length')?.cells.length ?? 0, MAX_COLUMN_COUNT));
}

/**
 * A column titled as the email wins if it holds any address. Otherwise the one with the most
 * distinct addresses does, so that a column repeating an advisor's address loses.
 */
function findEmailColumn(header: string[], rows: TableRow[]): number {
  const countEmails = (index: number): number =>
    new Set(rows.flatMap(({ cells }) => parseEmailCell(cells[index] ?? '')?.email ?? [])).size;
  const titledIndex = findField(header, 'email');
  if (countEmails(titledIndex) > 0) return titledIndex;
  const bestIndex = maxBy(listColumnIndexes(rows), countEmails) ?? -1;
  return countEmails(bestIndex) > 0 ? bestIndex : titledIndex;
}

function matchesMostRows(rows: TableRow[], index: number, pattern: RegExp): boolean {
  return rows.filter(({ cells }) => pattern.test(cells[index] ?? '')).length > rows.length / 2;
}

/** Takes the first column of words, and the next one too if the first holds single words. */
function guessNameColumns(rows: TableRow[]): number[] {
  const holdsWords = (index: number): boolean => matchesMostRows(rows, index, /^[^\d@]{2,}$/);
  const firstIndex = listColumnIndexes(rows).find(holdsWords);
  if (firstIndex === undefined) return [];
  const isSplit = matchesMostRows(rows, firstIndex, /^\S+$/) && holdsWords(firstIndex + 1);
  return isSplit ? [firstIndex, firstIndex + 1] : [firstIndex];
}

function pickFirstPresent(...indexes: number[]): number {
  return indexes.find((index) => index >= 0) ?? -1;
}

/** `nameIndex` is the column titled "Name", which holds the full name or the missing part. */
function findNameColumns(header: string[], rows: TableRow[], nameIndex: number): number[] {
  if (header.length === 0) return guessNameColumns(rows);
  const givenIndex = findField(header, 'givenName');
  const familyIndex = findField(header, 'familyName');
  if (nameIndex < 0 || (givenIndex >= 0 && familyIndex >= 0)) {
    return uniq([pickFirstPresent(givenIndex, findField(header, 'preferredName')), familyIndex]);
  }
  const partIndex = pickFirstPresent(givenIndex, familyIndex);
  const fullNameRows = rows.filter(({ cells }) =>
    cells[nameIndex]?.includes(cells[partIndex] ?? ''),
  );
  if (fullNameRows.length > rows.length / 2) return [nameIndex];
  return givenIndex >= 0 ? [givenIndex, nameIndex] : [nameIndex, familyIndex];
}

/** `header` is empty for a file without one. `rows` are the rows below it. */
export function findColumns(header: string[], rows: TableRow[]): Columns {
  const studentIndex = findField(header, 'student');
  const studentColumnHoldsIds = matchesMostRows(rows, studentIndex, ID_PATTERN);
  const nameIndex = pickFirstPresent(
    findField(header, 'name'),
    studentColumnHoldsIds ? -1 : studentIndex,
  );
  return {
    email: findEmailColumn(header, rows),
    names: findNameColumns(header, rows, nameIndex),
    studentId: pickFirstPresent(
      findField(header, 'studentId'),
      studentColumnHoldsIds ? studentIndex : -1,
      findField(header, 'genericId'),
    ),
    groupName: findField(header, 'groupName'),
  };
}

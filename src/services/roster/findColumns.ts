import deburr from 'lodash/deburr';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { parseEmailCell } from './emailCell';
import type { TableRow } from './readTable';

const MAX_HEADER_ROW_INDEX = 20;
const MAX_COLUMN_COUNT = 200;

/** Matched against a header without case, accents, spaces or punctuation. */
const HEADER_PATTERNS = {
  email:
    /^(student|school|primary|user|university|campus)?(e?mail|correo|courriel)(address|adresse|electronico)?$/,
  fullName: /^((student|full|display)?name|student|nombre|nomcomplet)$/,
  givenName: /^(student|preferred)?(first(name)?|givenname|forename|vorname|prenom)s?$/,
  familyName: /^(student)?(last(name)?|familyname|surname|nachname|nom|apellido)s?$/,
  studentId:
    /^(student(id|number|no)(number)?|idnumber|sisuserid|orgdefinedid|matriculationnumber|matrikelnummer)$/,
  genericId: /^id$/,
  groupName: /^(lab|tutorial)?(group|section|cohort|team|gruppe|groupe|grupo)(s|name)?$/,
};

type Field = keyof typeof HEADER_PATTERNS;

/** Column indexes. An absent column is -1, which reads as an undefined cell. */
export type Columns = { email: number; names: number[]; studentId: number; groupName: number };

function findField(header: string[], field: Field): number {
  return header.findIndex((cell) =>
    HEADER_PATTERNS[field].test(
      deburr(cell)
        .toLowerCase()
        .replace(/[^a-z0-9]/g, ''),
    ),
  );
}

function countKnownFields(cells: string[]): number {
  return (Object.keys(HEADER_PATTERNS) as Field[]).filter((field) => findField(cells, field) >= 0)
    .length;
}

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

/** Takes the first column of words, and the next one too if the first holds single words. */
function guessNameColumns(rows: TableRow[]): number[] {
  const matchesMostRows = (index: number, pattern: RegExp): boolean =>
    rows.filter(({ cells }) => pattern.test(cells[index] ?? '')).length > rows.length / 2;
  const holdsWords = (index: number): boolean => matchesMostRows(index, /^[^\d@]{2,}$/);
  const firstIndex = listColumnIndexes(rows).find(holdsWords);
  if (firstIndex === undefined) return [];
  const isSplit = matchesMostRows(firstIndex, /^\S+$/) && holdsWords(firstIndex + 1);
  return isSplit ? [firstIndex, firstIndex + 1] : [firstIndex];
}

function findNameColumns(header: string[], rows: TableRow[]): number[] {
  if (header.length === 0) return guessNameColumns(rows);
  const [fullName, givenName, familyName] = (['fullName', 'givenName', 'familyName'] as const).map(
    (field) => findField(header, field),
  );
  // Beside a column for one part of the name, a column titled "Name" holds the other part.
  if (givenName >= 0) return [givenName, familyName >= 0 ? familyName : fullName];
  return [fullName, familyName];
}

/** `header` is empty for a file without one. `rows` are the rows below it. */
export function findColumns(header: string[], rows: TableRow[]): Columns {
  const studentId = findField(header, 'studentId');
  return {
    email: findEmailColumn(header, rows),
    names: findNameColumns(header, rows),
    studentId: studentId >= 0 ? studentId : findField(header, 'genericId'),
    groupName: findField(header, 'groupName'),
  };
}

import { ensureString } from 'ensure-string';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { parseEmailCell } from './emailCell';
import { readRecipientList } from './readRecipientList';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 50;
/** Control characters that text never has, or the signature of a PDF or RTF document. */
const BINARY_PATTERN = /[\0-\x08\x0e-\x19]|^%PDF|^\{\\rtf/;
/** What copying from a web page or a terminal leaves behind. */
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u2060\ufeff\x1a]|\x1b\[[\d;]*m/g;
/** Excel's delimiter hint, and the code fence of pasted text. */
const MARKUP_LINE_PATTERN = /^(sep=.?|```\w*)$/gm;

export type TableRow = { lineNumber: number; cells: string[] };

/** `rows` is empty when there is an `error`. */
type Table = { rows: TableRow[]; error: string | null };

function cleanCell(cell: string): string {
  return cell.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim().normalize();
}

/** Papa Parse guesses from row lengths, which a title row upsets. The right one isolates emails. */
function chooseDelimiter(text: string): string | undefined {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
    const emailRows = data.filter((cells) => cells.some((cell) => parseEmailCell(cleanCell(cell))));
    const cellCount = sumBy(data, 'length');
    // The fraction is below 1, so the cell count only breaks ties.
    return emailRows.length + cellCount / (cellCount + 1);
  });
}

/** Returns the rows that are not blank, each with the line of the file on which it starts. */
export function readTable(bytes: Uint8Array): Table {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n').replace(MARKUP_LINE_PATTERN, '');
  if (BINARY_PATTERN.test(text)) {
    const error =
      'This isn’t a text file. In your spreadsheet app, save the roster as CSV and choose that file.';
    return { rows: [], error };
  }

  const recipientRows = readRecipientList(text);
  if (recipientRows) {
    return {
      rows: recipientRows.map((row) => ({ ...row, cells: row.cells.map(cleanCell) })),
      error: null,
    };
  }

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: chooseDelimiter(text) });
  let nextLineNumber = 1;
  const rows = data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.map(cleanCell) };
  });

  // An unbalanced quote would silently merge the lines after it into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const { lineNumber } = rows[quoteError.row ?? 0];
    const error = `Line ${lineNumber} has a stray quotation mark. Remove it and try again.`;
    return { rows: [], error };
  }
  return { rows: rows.filter(({ cells }) => cells.some(Boolean)), error: null };
}

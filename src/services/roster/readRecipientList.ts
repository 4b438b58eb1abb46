import type { TableRow } from './readTable';

/** `Name <address>` or a bare address, with the separators after it. A name may hold a comma. */
const RECIPIENT_PATTERN = /(?:([^<>@;\t]*<[^<>]+>)|"?([^\s",;<>@]+@[^\s",;<>]*))"?[\s,;]*/gy;
/** Mail apps write a space after each separator, and spreadsheets do not. */
const CELL_DELIMITER_PATTERN = /[,;\t]\S/;

/** Returns null if `line` holds anything but recipients. */
function splitRecipients(line: string): string[] | null {
  const matches = [...line.matchAll(RECIPIENT_PATTERN)];
  const isFullyMatched = matches.map(([text]) => text).join('') === line;
  return isFullyMatched ? matches.map(([, named, bare]) => named ?? bare) : null;
}

/** Whether the lines of `text` are table rows, such as a student's address and an advisor's. */
function isTable(text: string): boolean {
  const lines = text.split('\n').flatMap((line) => line.trim() || []);
  if (lines.length === 1) return false;
  if (lines.some((line) => CELL_DELIMITER_PATTERN.test(line))) return true;
  const isWrappedList = lines.slice(0, -1).every((line) => /[,;]$/.test(line));
  return !isWrappedList && !text.includes('<');
}

/**
 * Reads recipients as mail apps copy them, several to a line, and returns one row for each.
 * Returns null for any other text.
 */
export function readRecipientList(text: string): TableRow[] | null {
  const rows: TableRow[] = [];
  let hasSharedLine = false;
  for (const [index, line] of text.split('\n').entries()) {
    const recipients = splitRecipients(line.trim());
    if (!recipients) return null;
    hasSharedLine ||= recipients.length > 1;
    recipients.forEach((recipient) => rows.push({ lineNumber: index + 1, cells: [recipient] }));
  }
  return hasSharedLine && !isTable(text) ? rows : null;
}

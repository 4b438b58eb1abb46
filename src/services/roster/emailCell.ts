import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MAX_LOCAL_PART_LENGTH = 64;

type EmailCell = { email: string; name: string };

/** The server applies the HTML rule and both lengths. zod's own rule also requires a dotted domain. */
function isValidEmail(email: string): boolean {
  return (
    email.length <= MAX_EMAIL_LENGTH &&
    email.indexOf('@') <= MAX_LOCAL_PART_LENGTH &&
    z.regexes.html5Email.test(email) &&
    z.regexes.email.test(email)
  );
}

/** Reads `address`, `mailto:address` or `Name <address>`. Returns null for any other cell. */
export function parseEmailCell(cell: string): EmailCell | null {
  if (!cell.includes('@')) return null;
  const [, name = '', address = cell] = /^([^<>]*)<([^<>]+)>$/.exec(cell) ?? [];
  const email = address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
  return isValidEmail(email) ? { email, name: name.replaceAll('"', '').trim() } : null;
}

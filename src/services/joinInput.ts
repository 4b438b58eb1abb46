import type { JoinRequest } from '@/src/data/api';

const CODE_PATTERN = /^[a-z\d]{8}$/i;
/** Also matches inside a pasted message, and the app's own `bellside://join` links. */
const LINK_PATTERN = /\/join\/?\?(?:\S*?&)?(code|token)=([a-z\d]+)/i;

/** Reads a typed code, or a class or invitation link. Returns null for any other text. */
export function parseJoinInput(text: string): JoinRequest | null {
  const link = LINK_PATTERN.exec(text);
  if (link) return link[1] === 'token' ? { token: link[2] } : { code: link[2] };
  const code = text.replace(/[\s-]/g, '');
  return CODE_PATTERN.test(code) ? { code } : null;
}

/** Splits a code into two groups, which are easier to read from the back of a room. */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

import { z } from 'zod';

const DEFAULT_PORT = 8765;
const MAX_PORT = 65_535;
const ADDRESS_PATTERN = /^(?:ws:\/\/)?([a-z\d.-]+)(?::(\d{1,5}))?\/?$/;
/** A URL parser reads a hostname whose last label starts like a number as an IPv4 address. */
const NUMERIC_HOSTNAME_PATTERN = /(^|\.)\d[^.]*\.?$/;

/** Returns `hostname:port`, or null if `text` is not a hostname or IPv4 address with an optional port. */
export function parseAddress(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return null;
  const hostname = match[1];
  const port = Number(match[2] ?? DEFAULT_PORT);
  const hostnameSchema = NUMERIC_HOSTNAME_PATTERN.test(hostname) ? z.ipv4() : z.hostname();
  const isValid = hostnameSchema.safeParse(hostname).success && port > 0 && port <= MAX_PORT;
  return isValid ? `${hostname}:${port}` : null;
}

/** Requires the scheme, because any one-word QR code would otherwise pass as a hostname. */
export function parsePairingCode(text: string): string | null {
  return /^ws:\/\//i.test(text) ? parseAddress(text) : null;
}

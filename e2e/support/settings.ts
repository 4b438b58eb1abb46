import { requireDatabaseUrl } from '../../dev/scripts/databaseUrl';
import { getPorts, LOOPBACK_ADDRESS } from '../../dev/scripts/standIns';

/** The server's port. The stand-ins use the nine after it. */
export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8090);
export const SERVER_URL = `http://${LOOPBACK_ADDRESS}:${SERVER_PORT}`;
export const INBOX_URL = `http://${LOOPBACK_ADDRESS}:${getPorts(SERVER_PORT).inbox}`;

/** A running Metro, started with `EXPO_PUBLIC_SERVER_PORT` equal to `E2E_PORT`. */
export const METRO_URL = process.env.E2E_APP_URL;
export const APP_URL = METRO_URL ?? SERVER_URL;

const databaseUrl = new URL(requireDatabaseUrl());
databaseUrl.pathname = `bellside_e2e_${SERVER_PORT}`;
export const DATABASE_URL = databaseUrl.href;

import { defaultServerUrl } from './defaultServerUrl';

/** The server's origin, without a trailing slash. */
const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || defaultServerUrl).replace(/\/$/, '');

export const API_URL = `${SERVER_URL}/api`;
